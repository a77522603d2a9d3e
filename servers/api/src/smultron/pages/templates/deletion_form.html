{% extends "card.html" %}
{% block title %}{{ texts.deletion.title }}{% endblock %}
{% block languages %}{% with language_path = "/account-deletion" %}{% include "languages.html" %}{% endwith %}{% endblock %}
{% block content %}
<p class="lead">{{ texts.deletion.body }}</p>
<form method="post" action="/account-deletion?lang={{ language }}">
  <label for="email">{{ texts.deletion.email }}</label>
  <input id="email" name="email" type="email" value="{{ email }}" maxlength="254" autocomplete="email" required
    {%- if error_code %} aria-invalid="true" aria-describedby="error"{% endif %}>
  {% if error_code %}<p class="error" id="error" role="alert">{{ texts.deletion.errors[error_code] }}</p>{% endif %}
  <button class="button">{{ texts.deletion.send_link }}</button>
</form>
{% include "deletion_summary.html" %}
{% endblock %}
