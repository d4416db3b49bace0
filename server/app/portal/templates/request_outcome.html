{% extends "customer_layout.html" %}
{% import "parts.html" as parts with context %}
{% from "icons.html" import icon %}
{% block title %}{{ text.outcomes[request.state] }}{% endblock %}
{% block content %}
{% set tone = {"rejected": "error", "cancelled": "neutral"}.get(request.state, "success") %}
<div class="intro">
  <h1>{{ text.request.closed_heading }}</h1>
  <p class="muted">{{ project.name }} · {{ provider.display_name }}</p>
</div>
{{ parts.problem_alert() }}
{% call parts.outcome(tone, "check" if tone == "success" else "cross", text.outcomes[request.state]) %}
{% if request.answered_at %}
<p>{{ text.outcomes.answered_by.format(name=request.answered_by.display_name if request.answered_by else text.layout.deleted_user) }}<br>{{ format_timestamp(request.answered_at) }}</p>
{% endif %}
{% if request.reason %}
<p class="user-text">“{{ request.reason }}”</p>
{% endif %}
{% if request.cancelled_at %}
<p>{{ text.outcomes.cancelled_by.format(name=provider.display_name) }}<br>{{ format_timestamp(request.cancelled_at) }}</p>
{% endif %}
{% if request.invoice_number %}
<p>{{ text.outcomes.invoice.format(number=request.invoice_number) }}</p>
{% endif %}
{% endcall %}
<ul class="card lines">
  {% for line in lines %}
  <li>
    {% call parts.line_details(line) %}
    {% if line.invoice_number %}
    <span class="tag info">{{ text.outcomes.invoice.format(number=line.invoice_number) }}</span>
    {% elif not request.approved_job_ids %}
    <span class="caption">{{ line.text.status }}</span>
    {% elif line.is_checked and not request.cancelled_at and line.job_id not in request.held_job_ids %}
    <span class="tag neutral">{{ text.outcomes.omitted_line }}</span>
    {% elif line.is_checked %}
    <span class="tag success">{{ icon("check") }}{{ text.outcomes.approved_line }}</span>
    {% else %}
    <span class="tag neutral">{{ icon("clock") }}{{ text.outcomes.deferred_line }}</span>
    {% endif %}
    {% endcall %}
  </li>
  {% endfor %}
</ul>
<section class="card stack">
  <h2>{{ text.outcomes.approved_total if request.approved_job_ids else text.outcomes.requested_total }}</h2>
  {{ parts.totals(total.rows, total.note) }}
</section>
{% endblock %}
