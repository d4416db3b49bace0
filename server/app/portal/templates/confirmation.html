{% extends "layout.html" %}
{% import "parts.html" as parts with context %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
{% set checked_lines = lines | selectattr("is_checked") | list %}
{% set deferred_lines = lines | rejectattr("is_checked") | list %}
<form method="post" class="card stack">
  <div>
    <h1 class="title">{{ heading }}</h1>
    <p class="caption">
      {% if not is_approval %}
      {{ text.confirmation.reject_message.format(name=provider.display_name) }}
      {% elif deferred_lines | length == 1 %}
      {{ text.confirmation.deferred_one.format(title=deferred_lines[0].text.title) }}
      {% elif deferred_lines %}
      {{ text.confirmation.deferred_other.format(count=deferred_lines | length) }}
      {% endif %}
      {{ text.confirmation.final }}
    </p>
  </div>
  <dl class="amounts">
    {% for line in (checked_lines if is_approval else lines) %}
    <div><dt>{{ line.text.title }}</dt><dd>{{ line.text.amount }}</dd></div>
    {% endfor %}
  </dl>
  {% for line in checked_lines if is_approval and line.is_flagged %}
  {{ parts.notice("error" if line.is_rejected else "warning", "warning", line.text.title ~ " · " ~ line.answer) }}
  {% if loop.last %}
  <p class="caption">{{ text.confirmation.accepts_flagged }}</p>
  {% endif %}
  {% endfor %}
  {{ parts.totals(total.rows, total.note, has_divider=true) }}
  {{ parts.reason_field() }}
  {% for line in checked_lines %}
  <input type="hidden" name="jobIds" value="{{ line.job_id }}">
  {% endfor %}
  <input type="hidden" name="jobVersions" value="{{ job_versions }}">
  <input type="hidden" name="answer" value="{{ 'approve' if is_approval else 'reject' }}">
  {% if is_approval %}
  <button class="button" name="action" value="confirm">{{ text.confirmation.approve.format(amount=total.amount) if total.amount else text.confirmation.approve_without_amount }}</button>
  {% else %}
  <button class="button destructive" name="action" value="confirm">{{ text.confirmation.reject }}</button>
  {% endif %}
  <button class="button neutral">{{ text.confirmation.back }}</button>
</form>
{% endblock %}
{% block footer %}<p>{{ text.confirmation.receipt.format(name=provider.display_name) }}</p>{% endblock %}
