{% extends "card.html" %}
{% block title %}{{ texts.messages[message_key].title }}{% endblock %}
{% block content %}<p class="lead">{{ texts.messages[message_key].body }}</p>{% endblock %}
