{% macro render_icon(name) -%}
  <i class="fa-solid fa-{{ name }}" aria-hidden="true"></i>
{%- endmacro %}

{% macro render_empty_state(icon_name, title, text) %}
  <div class="empty-state">
    <span class="empty-state-icon">{{ render_icon(icon_name) }}</span>
    <h2>{{ title }}</h2>
    <p>{{ text }}</p>
    {{ caller() if caller }}
  </div>
{% endmacro %}

{% macro render_import_status(status) -%}
  {% set label, tone = {
    "checking": ("Checking", "neutral"),
    "checked": ("Not imported yet", "warning"),
    "applying": ("Importing", "neutral"),
    "applied": ("Imported", "success"),
    "rejected": ("Has errors", "error"),
  }[status] %}
  <span class="label label-{{ tone }}">{{ label }}</span>
{%- endmacro %}
