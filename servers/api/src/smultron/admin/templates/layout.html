{% extends "base.html" %}
{% from "macros.html" import render_icon %}

{% block body %}
  <header class="top-bar">
    <div class="container-xl top-bar-content">
      <a class="brand" href="{{ url_for('admin:index') }}">
        <img src="/static/mark.svg" alt="" width="30" height="30"> Smultron <small>Editors</small>
      </a>
      <nav class="tabs" aria-label="Main">
        {% for route_name, label in [
          ("index", "Places"),
          ("list_reported_reviews", "Reviews"),
          ("show_spreadsheets", "Spreadsheets"),
        ] %}
          <a href="{{ url_for('admin:' ~ route_name) }}"
             {% if label == section %}aria-current="page"{% endif %}>{{ label }}</a>
        {% endfor %}
      </nav>
      {% if request.state.admin_user %}
        <form class="account" method="post" action="{{ url_for('admin:logout') }}">
          {{ csrf_input(request) }}
          <span class="text-secondary d-none d-md-inline">{{ request.state.admin_user.username }}</span>
          <button class="btn">Sign out</button>
        </form>
      {% endif %}
    </div>
  </header>

  <main class="container-xl">
    {% for flashed in flashed_messages %}
      {% set is_error = flashed.category == "error" %}
      <div class="notice {{ 'notice-error' if is_error else 'notice-success' }}" role="status">
        {{ render_icon("circle-exclamation" if is_error else "circle-check") }}
        {{ flashed.message }}
      </div>
    {% endfor %}
    {% block content %}{% endblock %}
  </main>
{% endblock %}
