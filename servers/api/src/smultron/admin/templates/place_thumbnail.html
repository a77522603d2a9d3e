{% from "macros.html" import render_icon %}
{% if place.photo_links %}
  <img class="thumbnail" alt="" loading="lazy"
       src="{{ build_thumbnail_url(place.photo_links[0].photo.content_hash) }}">
{% else %}
  <span class="thumbnail">{{ render_icon("image") }}</span>
{% endif %}
