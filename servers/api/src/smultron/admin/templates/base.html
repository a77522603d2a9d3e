{# Replaces the library's base template, which loads a font from another host. #}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Smultron editors</title>
    <link rel="icon" href="/static/mark.svg">
    <link rel="stylesheet" href="{{ static_url(request, 'css/vendor/tabler.min.css') }}">
    {% for link in icon_css_links(request) %}
      <link rel="stylesheet" href="{{ link }}">
    {% endfor %}
    {% for file_name in ["theme.css", "layout.css", "controls.css", "content.css"] %}
      <link rel="stylesheet" href="{{ static_url(request, file_name) }}">
    {% endfor %}
    <script src="{{ static_url(request, 'console.js') }}"></script>
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
