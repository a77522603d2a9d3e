{% extends "layout.html" %}
{% from "macros.html" import render_icon %}
{% from "fields.html" import render_checkbox, render_input, render_select, render_textarea with context %}

{% set section = "Places" %}
{% set tab = "Details" %}
{% block title %}{{ place.name if place else "New place" }}{% endblock %}

{% block content %}
  {% include "place_header.html" %}

  {% if errors %}
    <div class="notice notice-error" role="alert">
      {{ render_icon("circle-exclamation") }}
      <span>
        Not saved yet.
        <a href="#{{ errors|first }}">Correct {{ format_count(errors|length, "marked field") }}</a>
        and save again.
      </span>
    </div>
  {% endif %}

  <form method="post" data-unsaved="{{ 'true' if errors else 'false' }}">
    {{ csrf_input(request) }}
    {% for name, text in initial_cells.items() %}
      <input type="hidden" name="{{ initial_prefix }}{{ name }}" value="{{ text }}">
    {% endfor %}

    <div class="columns">
      <section class="panel">
        <h2>Basics</h2>
        {{ render_input("name", "Name") }}
        <div class="field-row">
          {{ render_select("category", "Kind", category_labels) }}
          {{ render_input("popularity", "Popularity", "From 0 to 100", inputmode="numeric") }}
        </div>
        {{ render_input("website", "Website", inputmode="url", placeholder="https://") }}
        <fieldset class="checkbox-grid">
          <legend class="form-label">Tags</legend>
          {% for tag, label in tag_labels.items() %}
            {{ render_checkbox("tags", tag, label, tag_rules[tag], tag in cells.tags) }}
          {% endfor %}
          {{ render_checkbox("is_gem", "yes", "Hidden gem", "Most travellers miss it", cells.is_gem) }}
        </fieldset>
      </section>

      <section class="panel">
        <h2>Location</h2>
        <div class="field-row">
          {{ render_input("lat", "Latitude", "Like 56.8793", inputmode="decimal") }}
          {{ render_input("lon", "Longitude", "Like 16.6563", inputmode="decimal") }}
        </div>
        <div class="field-row">
          {{ render_input("town", "Town", "Empty takes the nearest town") }}
          {{ render_input("county", "County", list="counties") }}
          <datalist id="counties">
            {% for county in counties %}<option value="{{ county }}"></option>{% endfor %}
          </datalist>
        </div>
        <div class="field-row">
          {{ render_input("parking_lat", "Parking latitude", "Optional; directions lead here", inputmode="decimal") }}
          {{ render_input("parking_lon", "Parking longitude", inputmode="decimal") }}
        </div>
        {{ render_input("source", "Source", "Where the facts come from. Travellers don't see this.") }}
      </section>
    </div>

    <section class="panel">
      <h2>Texts</h2>
      <p>A missing translation falls back to English, then to Swedish.</p>
      {% for prefix, label, row_count in [("description", "description", 9), ("tip", "tip", 5)] %}
        <div class="language-grid">
          {% for language, language_label in language_labels.items() %}
            {{ render_textarea(prefix ~ "_" ~ language, language_label ~ " " ~ label, lang=language, rows=row_count) }}
          {% endfor %}
        </div>
      {% endfor %}
    </section>

    <section class="panel">
      <h2>Opening hours</h2>
      <p>
        Write <code>10:00-16:00</code>, <code>10-12, 13-16</code>, <code>all day</code> or
        <code>closed</code>. Leave everything empty if the hours are unknown.
      </p>
      <div class="weekday-grid">
        {% for column, label in weekday_labels.items() %}{{ render_input(column, label) }}{% endfor %}
      </div>
      <div class="hours-grid">
        {{ render_textarea("hours_seasons", "Seasons", "One per line, like 15 Jun to 15 Aug: mon-fri 10-17; sat, sun 11-15", rows=3) }}
        {{ render_textarea("hours_exceptions", "Exceptions", "One per line, like 2027-06-25: closed", rows=3) }}
        {{ render_input("hours_checked_at", "Hours checked on", type="date") }}
      </div>
    </section>

    <div class="action-bar">
      <span class="text-secondary">Open apps update within seconds.</span>
      <button class="btn btn-primary">{{ "Save changes" if place else "Create place" }}</button>
    </div>
  </form>
{% endblock %}
