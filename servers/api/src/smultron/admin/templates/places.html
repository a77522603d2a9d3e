{% extends "layout.html" %}
{% from "macros.html" import render_empty_state, render_icon %}

{% set section = "Places" %}
{% block title %}Places{% endblock %}

{% block content %}
  <div class="page-heading">
    <h1>Places</h1>
    <a class="btn btn-primary" href="{{ url_for('admin:show_new_place') }}">
      {{ render_icon("plus") }} New place
    </a>
  </div>

  <form class="search-bar" role="search">
    <input type="hidden" name="filter" value="{{ query.filter }}">
    <input class="form-control" type="search" name="q" value="{{ query.q }}"
           placeholder="Search by name or town" aria-label="Search by name or town">
    <select class="form-select" name="category" aria-label="Kind">
      <option value="">All kinds</option>
      {% for value, label in category_labels.items() %}
        <option value="{{ value }}" {{ "selected" if value == query.category }}>{{ label }}</option>
      {% endfor %}
    </select>
    <select class="form-select" name="county" aria-label="County">
      <option value="">All counties</option>
      {% for county in counties %}
        <option {{ "selected" if county == query.county }}>{{ county }}</option>
      {% endfor %}
    </select>
    <button class="btn">{{ render_icon("magnifying-glass") }} Search</button>
  </form>

  <nav class="chips" aria-label="Filters">
    {% for name, (label, _condition) in filters.items() %}
      <a href="{{ request.url.include_query_params(filter=name, page=1) }}"
         {% if name == query.filter %}aria-current="true"{% endif %}>
        {{ label }} <span>{{ page.counts_by_filter[name] }}</span>
      </a>
    {% endfor %}
  </nav>

  <div class="panel panel-flush">
    {% if page.rows %}
      <table class="table table-vcenter">
        <thead>
          <tr>
            <th>Place</th>
            <th class="d-none d-md-table-cell">Kind</th>
            <th class="d-none d-lg-table-cell">Tags</th>
            <th class="d-none d-md-table-cell">Hours</th>
            <th class="d-none d-lg-table-cell text-end">Popularity</th>
          </tr>
        </thead>
        <tbody>
          {% for row in page.rows %}
            {% set place = row.place %}
            <tr>
              <td>
                <a class="place-link" href="{{ url_for('admin:show_place', place_id=place.id) }}">
                  {% include "place_thumbnail.html" %}
                  <span>
                    <strong>{{ place.name }}</strong>
                    {% if place.is_gem %}
                      <span class="gem" role="img" aria-label="Hidden gem">{{ render_icon("gem") }}</span>
                    {% endif %}
                    {% if row.is_untranslated %}
                      <span class="label label-warning">Missing translations</span>
                    {% endif %}
                    <small>{{ [place.town, place.county]|select|unique|join(" · ") }}</small>
                  </span>
                </a>
              </td>
              <td class="d-none d-md-table-cell">
                <span class="category category-{{ place.category }}">{{ category_labels[place.category] }}</span>
              </td>
              <td class="d-none d-lg-table-cell">
                {% for tag in place.tags %}
                  <span class="label label-neutral">{{ tag_labels[tag] }}</span>
                {% endfor %}
              </td>
              <td class="d-none d-md-table-cell">
                {% if place.hours is none %}
                  <span class="text-secondary">Unknown</span>
                {% elif place.hours == always_open %}
                  Always open
                {% elif row.has_stale_hours %}
                  <span class="label label-warning">Needs a check</span>
                {% else %}
                  Checked {{ place.hours_checked_at.strftime("%b %Y") }}
                {% endif %}
              </td>
              <td class="d-none d-lg-table-cell text-end">{{ place.popularity }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    {% elif request.query_params %}
      {% call render_empty_state("magnifying-glass", "No matches", "No place fits this search and filter.") %}
        <a class="btn" href="{{ url_for('admin:index') }}">Show all places</a>
      {% endcall %}
    {% else %}
      {% call render_empty_state("location-dot", "No places yet", "Add the first place, or import a spreadsheet.") %}
        <a class="btn" href="{{ url_for('admin:show_spreadsheets') }}">Import a spreadsheet</a>
      {% endcall %}
    {% endif %}
  </div>

  {% if page.page_count > 1 %}
    <nav class="pager" aria-label="Pages">
      {% if page.page_number > 1 %}
        <a class="btn" href="{{ request.url.include_query_params(page=page.page_number - 1) }}">Previous</a>
      {% endif %}
      <span class="text-secondary">Page {{ page.page_number }} of {{ page.page_count }}</span>
      {% if page.page_number < page.page_count %}
        <a class="btn" href="{{ request.url.include_query_params(page=page.page_number + 1) }}">Next</a>
      {% endif %}
    </nav>
  {% endif %}
{% endblock %}
