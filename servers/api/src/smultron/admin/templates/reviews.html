{% extends "layout.html" %}
{% from "macros.html" import render_empty_state, render_icon %}

{% set section = "Reviews" %}
{% block title %}{{ "Hidden" if shows_hidden else "Reported" }} reviews{% endblock %}

{% block content %}
  <div class="page-heading"><h1>Reviews</h1></div>
  <nav class="tabs page-tabs" aria-label="Reviews">
    <a href="{{ url_for('admin:list_reported_reviews') }}"
       {% if not shows_hidden %}aria-current="page"{% endif %}>Reported</a>
    <a href="{{ url_for('admin:list_hidden_reviews') }}"
       {% if shows_hidden %}aria-current="page"{% endif %}>Hidden</a>
  </nav>

  {% for review in reviews %}
    <article class="panel review">
      <div>
        <h2><a href="{{ url_for('admin:show_place', place_id=review.place_id) }}">{{ review.place_name }}</a></h2>
        <p class="text-secondary">
          <span class="stars" role="img" aria-label="{{ review.rating }} out of 5">
            {%- for _star in range(review.rating) %}{{ render_icon("star") }}{% endfor -%}
          </span>
          {{ review.author_label }}
        </p>
        {% if review.text %}<p class="review-text">{{ review.text }}</p>{% endif %}
        {% if review.report_count %}
          {% for reason in review.reasons %}
            <span class="label label-error">{{ report_reason_labels[reason] }}</span>
          {% endfor %}
          <span class="text-secondary">
            {{ format_count(review.report_count, "report") }} since {{ format_timestamp(review.first_reported_at) }}
          </span>
        {% endif %}
      </div>
      <form class="button-row" method="post">
        {{ csrf_input(request) }}
        {% if shows_hidden %}
          <button class="btn" formaction="{{ url_for('admin:restore_review', review_id=review.id) }}">Show again</button>
        {% else %}
          <button class="btn" formaction="{{ url_for('admin:dismiss_reports', review_id=review.id) }}">Dismiss reports</button>
          <button class="btn btn-primary" formaction="{{ url_for('admin:hide_review', review_id=review.id) }}">Hide review</button>
        {% endif %}
      </form>
    </article>
  {% else %}
    <div class="panel">
      {% if shows_hidden %}
        {{ render_empty_state("eye", "No hidden reviews", "Reviews that you hide appear here, so you can bring them back.") }}
      {% else %}
        {{ render_empty_state("check", "Nothing to review", "When a traveller reports a review, it appears here.") }}
      {% endif %}
    </div>
  {% endfor %}
{% endblock %}
