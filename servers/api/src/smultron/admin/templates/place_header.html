{% from "macros.html" import render_icon %}
<a class="back-link" href="{{ url_for('admin:index') }}">{{ render_icon("chevron-left") }} Places</a>
{% if place is none %}
  <div class="page-heading"><h1>New place</h1></div>
{% else %}
  <div class="page-heading">
    {% include "place_thumbnail.html" %}
    <div>
      <h1>{{ place.name }}</h1>
      <p>
        {% if place.is_archived %}<span class="label label-warning">Archived</span>{% endif %}
        {{ place.id }} · Changed {{ format_timestamp(place.updated_at) }}
      </p>
    </div>
    {% set action = "restore_place" if place.is_archived else "archive_place" %}
    <form method="post" action="{{ url_for('admin:' ~ action, place_id=place.id) }}">
      {{ csrf_input(request) }}
      <button class="btn">
        {{ render_icon("rotate-left" if place.is_archived else "box-archive") }}
        {{ "Restore" if place.is_archived else "Archive" }}
      </button>
    </form>
  </div>
  <nav class="tabs page-tabs" aria-label="Place">
    {% for route_name, label in [("show_place", "Details"), ("show_photos", "Photos")] %}
      <a href="{{ url_for('admin:' ~ route_name, place_id=place.id) }}"
         {% if label == tab %}aria-current="page"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
{% endif %}
