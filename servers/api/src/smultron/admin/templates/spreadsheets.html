{% extends "layout.html" %}
{% from "macros.html" import render_icon, render_import_status %}
{% from "fields.html" import render_file_input with context %}

{% set section = "Spreadsheets" %}
{% block title %}Spreadsheets{% endblock %}

{% block content %}
  <div class="page-heading"><h1>Spreadsheets</h1></div>

  <div class="columns">
    <section class="panel">
      <h2>Export</h2>
      <p>Every place in one sheet, archived ones included. Edit it, then import it again.</p>
      <ul class="text-secondary">
        <li>A row with a known <code>id</code> changes that place; a new one adds a place.</li>
        <li>Delete the rows and columns that you don't need. They stay as they are.</li>
        <li>An empty cell clears its value.</li>
      </ul>
      <div class="button-row">
        {% for file_format, label in [("xlsx", "Excel workbook"), ("csv", "CSV")] %}
          <a class="btn" href="{{ url_for('admin:download_export', file_format=file_format) }}">
            {{ render_icon("download") }} {{ label }}
          </a>
        {% endfor %}
      </div>
    </section>

    <form class="panel" method="post" enctype="multipart/form-data">
      {{ csrf_input(request) }}
      <h2>Import</h2>
      <p>You see what would change before anything is saved.</p>
      {{ render_file_input("Spreadsheet", ".xlsx,.csv,.tsv,.txt", max_megabytes, "An Excel workbook or CSV UTF-8, up to " ~ max_megabytes ~ " MB") }}
      <button class="btn btn-primary">Check the file</button>
    </form>
  </div>

  {% if jobs %}
    <section class="panel panel-flush">
      <h2>Imports of the last seven days</h2>
      <table class="table table-vcenter">
        <thead><tr><th>File</th><th>Uploaded</th><th>Status</th></tr></thead>
        <tbody>
          {% for job in jobs %}
            <tr>
              <td><a href="{{ url_for('admin:show_import', job_id=job.id) }}">{{ job.file_name }}</a></td>
              <td>{{ format_timestamp(job.created_at) }}</td>
              <td>{{ render_import_status(job.status) }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </section>
  {% endif %}
{% endblock %}
