<nav aria-label="{{ texts.common.choose_language }}">
  {% for code, name in language_names.items() %}
  <a href="{{ language_path | default("") }}?lang={{ code }}" lang="{{ code }}"{% if code == language %} aria-current="page"{% endif %}>{{ name }}</a>
  {% endfor %}
</nav>
