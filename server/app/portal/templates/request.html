{% extends "customer_layout.html" %}
{% import "parts.html" as parts with context %}
{% from "icons.html" import icon %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<div class="intro">
  <h1>{{ heading }}</h1>
  <p class="muted">{{ project.name }}{% if request.can_approve and lines | length > 1 %}. {{ text.request.hint }}{% endif %}</p>
</div>
{{ parts.problem_alert() }}
<form method="post" class="stack checklist">
  <ul class="card lines">
    {% for line in lines %}
    <li>
      {% if request.can_approve %}
      <label class="checkbox">
        <input type="checkbox" name="jobIds" value="{{ line.job_id }}" aria-label="{{ line.text.title }}, {{ line.text.amount }}"{{ " checked" if line.is_checked }}>
        {{ icon("check") }}
      </label>
      {% endif %}
      {% call parts.line_details(line) %}
      {% if line.is_flagged %}
      <span class="tag {{ 'error' if line.is_rejected else 'warning' }}">{{ icon("cross" if line.is_rejected else "edit") }}{{ line.answer }}</span>
      {% else %}
      <span class="caption">{{ line.answer or line.text.status }}</span>
      {% endif %}
      {% endcall %}
    </li>
    {% endfor %}
  </ul>
  <div class="card stack">
    {{ parts.totals(total.rows, total.note) }}
    {% if request.can_approve %}
    <div class="reduced-hint">{{ parts.notice("neutral", "info", text.request.reduced_hint) }}</div>
    <input type="hidden" name="reason" value="{{ reason }}">
    <div class="actions">
      <button class="button" name="action" value="approve">{{ text.request.continue }}</button>
      <button class="button error" name="action" value="reject">{{ text.layout.reject }}</button>
    </div>
    {% else %}
    {{ parts.notice("neutral", "info", text.layout.read_only) }}
    {% endif %}
  </div>
</form>
{% endblock %}
{% block footer_note %}{{ text.layout.answering_as.format(name=customer.display_name) if request.can_approve else super() }}{% endblock %}
