{% extends "card.html" %}
{% block title %}{{ texts.deletion.confirm_title }}{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block content %}
<p class="lead">{{ texts.deletion.confirm_body }}</p>
{% include "deletion_summary.html" %}
<form method="post" action="/account-deletion/confirm?lang={{ language }}">
  <input type="hidden" name="code" value="{{ code }}">
  <button class="button destructive">{{ texts.deletion.confirm }}</button>
</form>
{% endblock %}
