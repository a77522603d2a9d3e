{% extends "card.html" %}
{% block title %}{{ name }}{% endblock %}
{% block head %}
<meta property="og:site_name" content="Smultron">
<meta property="og:title" content="{{ name }}">
<meta property="og:description" content="{{ town }} · {{ texts.common.tagline }}">
{% if photo %}<meta property="og:image" content="{{ settings.public_url }}{{ photo.url }}">{% endif %}
{% endblock %}
{% block picture %}
{% if photo %}
<figure>
  <img class="picture" src="{{ photo.url }}" alt="">
  {% if photo.is_illustration or photo.credit %}
  <figcaption>{{ texts.place.illustration if photo.is_illustration else photo.credit }}</figcaption>
  {% endif %}
</figure>
{% else %}
{{ super() }}
{% endif %}
{% endblock %}
{% block content %}
<p class="town">{{ town }}</p>
<p class="lead">{{ texts.place.body }}</p>
{% include "open_app.html" %}
{% endblock %}
