{% extends "layout.html" %}
{% from "macros.html" import render_empty_state %}

{% set heading = "Nothing here" if exc.status_code == 404 else "That didn't work" %}
{% block title %}{{ heading }}{% endblock %}

{% block content %}
  {% call render_empty_state("compass", heading, exc.detail) %}
    <a class="btn btn-primary" href="{{ url_for('admin:index') }}">Back to places</a>
  {% endcall %}
{% endblock %}
