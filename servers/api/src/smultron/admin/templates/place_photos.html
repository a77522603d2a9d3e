{% extends "layout.html" %}
{% from "macros.html" import render_empty_state, render_icon %}
{% from "fields.html" import render_checkbox, render_file_input, render_input with context %}

{% set section = "Places" %}
{% set tab = "Photos" %}
{% block title %}Photos of {{ place.name }}{% endblock %}

{% block content %}
  {% include "place_header.html" %}
  {% set pending_uploads = uploads|rejectattr("error")|list %}

  <div class="columns columns-with-sidebar">
    <section class="panel" id="gallery" {{ "data-pending" if pending_uploads }}>
      <h2>In the app</h2>
      <p>The first photo is the cover, shown in lists.</p>

      {% for upload in uploads if upload.error %}
        <form class="notice notice-error" method="post"
              action="{{ url_for('admin:dismiss_failed_uploads', place_id=place.id) }}">
          {{ csrf_input(request) }}
          {{ render_icon("circle-exclamation") }} {{ upload.file_name }}: {{ upload.error }}
          <button class="btn ms-auto">Dismiss</button>
        </form>
      {% endfor %}

      <div class="photo-grid">
        {% for upload in pending_uploads %}
          <div class="photo-pending" role="status">
            <span class="spinner-border"></span> Preparing {{ upload.file_name }}
          </div>
        {% endfor %}

        {% for link in place.photo_links %}
          <form class="photo-card" method="post" aria-label="Photo {{ loop.index }}"
                action="{{ url_for('admin:update_credit', place_id=place.id) }}">
            {{ csrf_input(request) }}
            <input type="hidden" name="photo_name" value="{{ link.photo_name }}">
            <img src="{{ build_photo_url(link.photo.content_hash) }}" alt="{{ link.photo_name }}">
            <div class="photo-labels">
              {% if loop.first %}<span class="label">Cover</span>{% endif %}
              {% if link.photo.is_illustration %}<span class="label">Illustration</span>{% endif %}
            </div>
            <label class="form-label" for="credit-{{ loop.index }}">
              Credit <span class="fw-normal text-secondary">for {{ link.photo_name }}</span>
            </label>
            <div class="photo-controls">
              <input class="form-control" id="credit-{{ loop.index }}" name="credit"
                     value="{{ link.photo.credit or '' }}">
              <button class="btn">Save</button>
            </div>
            <div class="photo-controls">
              {% set move_url = url_for("admin:move_photo", place_id=place.id) %}
              <button class="btn" formaction="{{ move_url }}" name="direction" value="earlier"
                      aria-label="Move earlier" {{ "disabled" if loop.first }}>{{ render_icon("arrow-left") }}</button>
              <button class="btn" formaction="{{ move_url }}" name="direction" value="later"
                      aria-label="Move later" {{ "disabled" if loop.last }}>{{ render_icon("arrow-right") }}</button>
              <button class="btn text-danger ms-auto"
                      formaction="{{ url_for('admin:remove_photo', place_id=place.id) }}">Remove</button>
            </div>
          </form>
        {% endfor %}
      </div>

      {% if not place.photo_links and not pending_uploads %}
        {{ render_empty_state("image", "No photos yet", "Upload one, or pick an illustration from the library.") }}
      {% endif %}
    </section>

    <form class="panel" method="post" enctype="multipart/form-data"
          action="{{ url_for('admin:upload_photo', place_id=place.id) }}">
      {{ csrf_input(request) }}
      <h2>Upload a photo</h2>
      <p>Location and camera details are removed.</p>
      {{ render_file_input("Photo file", "image/jpeg,image/png,image/webp", max_megabytes, "JPEG, PNG or WebP, up to " ~ max_megabytes ~ " MB") }}
      {{ render_input("credit", "Credit", "Who made it. Travellers see this.") }}
      {{ render_checkbox("is_illustration", "yes", "This is an illustration", "The app labels it as one", cells.is_illustration) }}
      <button class="btn btn-primary w-100">{{ render_icon("upload") }} Upload</button>
    </form>
  </div>

  {% if library %}
    <details class="panel">
      <summary><h2>Add from the library</h2></summary>
      <form class="library-grid" method="post"
            action="{{ url_for('admin:attach_photo', place_id=place.id) }}">
        {{ csrf_input(request) }}
        {% for photo in library %}
          <button name="photo_name" value="{{ photo.name }}">
            <img src="{{ build_thumbnail_url(photo.content_hash) }}" alt="" loading="lazy">
            {{ photo.name }}
          </button>
        {% endfor %}
      </form>
    </details>
  {% endif %}
{% endblock %}
