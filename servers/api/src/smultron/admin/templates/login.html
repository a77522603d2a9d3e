{% extends "base.html" %}
{% from "macros.html" import render_icon %}

{% block title %}Sign in{% endblock %}

{% block body %}
  <main class="sign-in">
    <div class="sign-in-scene"></div>
    <form class="sign-in-form" method="post">
      <img src="/static/mark.svg" alt="" width="64" height="64">
      <h1>Smultron</h1>
      <p class="text-secondary">Sign in to edit the guide</p>
      {% if error %}
        <div class="notice notice-error" role="alert">
          {{ render_icon("circle-exclamation") }} {{ error }}
        </div>
      {% endif %}
      {{ csrf_input(request) }}
      <div class="field">
        <label class="form-label" for="username">Email</label>
        <input class="form-control" id="username" name="username" type="email"
               value="{{ request.state.typed_email }}" autocomplete="username"
               placeholder="name@example.com" required autofocus>
      </div>
      <div class="field">
        <label class="form-label" for="password">Password</label>
        <input class="form-control" id="password" name="password" type="password"
               autocomplete="current-password" required>
      </div>
      <button class="btn btn-primary btn-lg w-100">Sign in</button>
      <p class="form-hint">Forgot your password? Reset it in the Smultron app.</p>
    </form>
  </main>
{% endblock %}
