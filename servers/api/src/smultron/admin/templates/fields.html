{# Import "with context": these read `cells` and `errors`, both keyed by field name. #}

{% macro render_field(name, label, hint, input_class) %}
  <div class="field">
    <label class="form-label" for="{{ name }}">{{ label }}</label>
    {{ caller({
      "id": name,
      "name": name,
      "class": input_class ~ (" is-invalid" if name in errors else ""),
      "aria-invalid": "true" if name in errors else none,
      "aria-describedby": name ~ "-note" if hint or name in errors else none,
    }) }}
    {% if name in errors %}
      <div class="field-error" id="{{ name }}-note">{{ errors[name] }}</div>
    {% elif hint %}
      <div class="form-hint" id="{{ name }}-note">{{ hint }}</div>
    {% endif %}
  </div>
{% endmacro %}

{% macro render_input(name, label, hint="") %}
  {% set extra_attributes = kwargs %}
  {% call(attributes) render_field(name, label, hint, "form-control") %}
    <input {{ attributes|xmlattr }} {{ extra_attributes|xmlattr }} value="{{ cells[name] }}">
  {% endcall %}
{% endmacro %}

{% macro render_textarea(name, label, hint="") %}
  {% set extra_attributes = kwargs %}
  {% call(attributes) render_field(name, label, hint, "form-control") %}
    <textarea {{ attributes|xmlattr }} {{ extra_attributes|xmlattr }}>{{ cells[name] }}</textarea>
  {% endcall %}
{% endmacro %}

{% macro render_select(name, label, labels_by_value) %}
  {% call(attributes) render_field(name, label, "", "form-select") %}
    <select {{ attributes|xmlattr }}>
      <option value="">Choose…</option>
      {% for value, text in labels_by_value.items() %}
        <option value="{{ value }}" {{ "selected" if value == cells[name] }}>{{ text }}</option>
      {% endfor %}
    </select>
  {% endcall %}
{% endmacro %}

{% macro render_file_input(label, accept, max_megabytes, hint) %}
  {% call(attributes) render_field("file", label, hint, "form-control") %}
    <input {{ attributes|xmlattr }} type="file" accept="{{ accept }}" required
           data-max-megabytes="{{ max_megabytes }}">
  {% endcall %}
{% endmacro %}

{% macro render_checkbox(name, value, label, description, is_checked) %}
  <label class="form-check">
    <input class="form-check-input" type="checkbox" name="{{ name }}" value="{{ value }}"
           {{ "checked" if is_checked }}>
    <span class="form-check-label">{{ label }}</span>
    <span class="form-check-description">{{ description }}</span>
  </label>
{% endmacro %}
