{% extends "layout.html" %}
{% from "macros.html" import render_icon, render_import_status %}

{% set section = "Spreadsheets" %}
{% set max_listed_count = 500 %}
{% block title %}{{ job.file_name }}{% endblock %}

{% macro render_table(title, headings, entries) %}
  {% if entries %}
    <section class="panel panel-flush">
      <h2>{{ title }}</h2>
      {% if entries|length > max_listed_count %}
        <p>The first {{ max_listed_count }} of {{ entries|length }}.</p>
      {% endif %}
      <table class="table report-table">
        <thead><tr>{% for heading in headings %}<th>{{ heading }}</th>{% endfor %}</tr></thead>
        <tbody>{% for entry in entries[:max_listed_count] %}{{ caller(entry) }}{% endfor %}</tbody>
      </table>
    </section>
  {% endif %}
{% endmacro %}

{% macro render_problems(title, problems) %}
  {% call(problem) render_table(title, ["Row", "Column", "Problem"], problems) %}
    <tr>
      <td>{{ problem.row_number or "Whole file" }}</td>
      <td>{% if problem.column %}<code>{{ problem.column }}</code>{% endif %}</td>
      <td>{{ problem.message }}</td>
    </tr>
  {% endcall %}
{% endmacro %}

{% block content %}
  {% set is_pending = job.status in ("checking", "applying") %}
  {% set change_count = report.created|length + report.updated|length %}
  <a class="back-link" href="{{ url_for('admin:show_spreadsheets') }}">
    {{ render_icon("chevron-left") }} Spreadsheets
  </a>

  <div id="import" {{ "data-pending" if is_pending }}>
    <div class="page-heading">
      <div>
        <h1>{{ job.file_name }}</h1>
        <p>{{ render_import_status(job.status) }} Uploaded {{ format_timestamp(job.created_at) }}</p>
      </div>
    </div>

    {% if is_pending %}
      <section class="panel">
        <h2 id="progress-label">{{ "Checking the file" if job.status == "checking" else "Importing" }}</h2>
        <p>{{ job.progress_percent }}% done. You can leave this page and come back.</p>
        <progress class="progress" max="100" value="{{ job.progress_percent }}"
                  aria-labelledby="progress-label"></progress>
      </section>
    {% elif job.status == "rejected" %}
      <div class="notice notice-error" role="alert">
        {{ render_icon("circle-exclamation") }}
        Nothing was imported. Correct {{ format_count(report.errors|length, "error") }} and upload the file again.
      </div>
      {{ render_problems("Errors", report.errors) }}
      {{ render_problems("Warnings", report.warnings) }}
    {% else %}
      {% if job.status == "applied" or not change_count %}
        <div class="notice notice-success" role="status">
          {{ render_icon("circle-check") }}
          {{ "The changes are in the app." if change_count else "The file matches the catalogue, so there is nothing to import." }}
        </div>
      {% endif %}

      <div class="totals">
        {% for count, label in [
          (report.created|length, "New"),
          (report.updated|length, "Changed"),
          (report.unchanged_count, "Unchanged"),
        ] %}
          <div class="panel"><strong>{{ count }}</strong> {{ label }}</div>
        {% endfor %}
      </div>

      {{ render_problems("Warnings", report.warnings) }}
      {% call(change) render_table("Changed places", ["Place", "Column", "Before", "After"], report.updated) %}
        {% for cell in change.cells %}
          <tr>
            <td class="fw-bold">{{ change.name if loop.first }}</td>
            <td><code>{{ cell.column }}</code></td>
            <td class="text-secondary">{{ cell.before or "(empty)" }}</td>
            <td>{{ cell.after or "(empty)" }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
      {% call(change) render_table("New places", ["Place", "Id"], report.created) %}
        <tr><td class="fw-bold">{{ change.name }}</td><td><code>{{ change.place_id }}</code></td></tr>
      {% endcall %}

      {% if job.status == "checked" and change_count %}
        <form class="action-bar" method="post" action="{{ url_for('admin:apply_import', job_id=job.id) }}">
          {{ csrf_input(request) }}
          <span class="text-secondary">Nothing is saved yet.</span>
          <button class="btn btn-primary">Import {{ format_count(change_count, "place") }}</button>
        </form>
      {% endif %}
    {% endif %}
  </div>
{% endblock %}
