{% extends "base.html" %}
{% set document = texts[document_key] %}
{% block title %}{{ document.title }}{% endblock %}
{% block layout %}document{% endblock %}
{% block languages %}{% include "languages.html" %}{% endblock %}
{% block body %}
{% if not theme %}
<header><img src="/static/mark.svg" alt=""> Smultron</header>
{% endif %}
<main>
  <h1>{{ document.title }}</h1>
  <p class="note">{{ document.subtitle }}</p>
  <ul class="highlights">
    {% for highlight in document.highlights %}<li>{{ highlight }}</li>{% endfor %}
  </ul>
  {% for section in document.sections %}
  <h2>{{ section.title }}</h2>
  {% for paragraph in section.paragraphs %}
  <p>{{ paragraph.format(backup_days=settings.backup_retention_days, public_url=settings.public_url) }}</p>
  {% endfor %}
  {% endfor %}
  <h2>{{ document.operator_title }}</h2>
  <address>
    <strong>{{ settings.operator_name }}</strong><br>
    {{ settings.operator_address }}<br>
    <a href="mailto:{{ settings.operator_email }}">{{ settings.operator_email }}</a>
  </address>
</main>
{% endblock %}
