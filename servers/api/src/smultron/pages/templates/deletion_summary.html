<div class="summary">
  <h2>{{ texts.deletion.summary_title }}</h2>
  <ul>
    {% for item in texts.deletion.summary %}<li>{{ item }}</li>{% endfor %}
  </ul>
  <p>{{ texts.deletion.backups.format(backup_days=settings.backup_retention_days) }}</p>
</div>
