<a class="button" href="{{ app_link }}">{{ texts.common.open_app }}</a>
{% if settings.app_store_url or settings.play_store_url %}
<p class="note">{{ texts.common.no_app_yet }}</p>
<div class="button-row">
  {% if settings.app_store_url %}<a class="button tinted" href="{{ settings.app_store_url }}">App Store</a>{% endif %}
  {% if settings.play_store_url %}<a class="button tinted" href="{{ settings.play_store_url }}">Google Play</a>{% endif %}
</div>
{% endif %}
