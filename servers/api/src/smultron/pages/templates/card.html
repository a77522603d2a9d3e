{% extends "base.html" %}
{% block layout %}card{% endblock %}
{% block body %}
<main class="card">
  {% block picture %}<div class="picture scene"></div>{% endblock %}
  <div class="card-content">
    <img class="card-mark" src="/static/mark.svg" alt="Smultron">
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
  </div>
</main>
{% endblock %}
