<!doctype html>
<html lang="{{ language }}"{% if theme %} data-theme="{{ theme }}"{% endif %}>
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Smultron</title>
  <link rel="icon" href="/static/mark.svg">
  <link rel="stylesheet" href="/static/base.css">
  <link rel="stylesheet" href="/static/{% block layout %}{% endblock %}.css">
  {% block head %}{% endblock %}
</head>
<body>
  {% block body %}{% endblock %}
  {% if not theme %}
  <footer>
    {% block languages %}{% endblock %}
    <nav>
      <a href="/privacy?lang={{ language }}">{{ texts.privacy.title }}</a>
      <a href="mailto:{{ settings.operator_email }}">{{ texts.common.contact }}</a>
    </nav>
  </footer>
  {% endif %}
</body>
</html>
