{% extends "card.html" %}
{% block title %}{{ texts.sign_in.title }}{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block content %}
<p class="lead">{{ texts.sign_in.body }}</p>
{% include "open_app.html" %}
<p class="note">{{ texts.sign_in.on_computer }}</p>
{% endblock %}
