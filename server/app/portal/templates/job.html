{% extends "customer_layout.html" %}
{% import "parts.html" as parts with context %}
{% from "icons.html" import icon %}
{% set is_answerable = job.is_awaiting_answer and job.can_approve %}
{% block title %}{{ job.title }}{% endblock %}
{% block content %}
<div class="intro">
  <h1>{{ job.title }}</h1>
  <p class="muted">{{ project.name }} · {{ provider.display_name }}</p>
</div>
{{ parts.problem_alert() }}
{% if job.acceptance != "pending" %}
{% set is_accepted = job.acceptance == "accepted" %}
{% call parts.outcome("success" if is_accepted else "error", "check" if is_accepted else "cross", text.job[job.acceptance]) %}
{% if answer %}
<p>{{ text.outcomes.answered_by.format(name=answer.actor.display_name if answer.actor else text.layout.deleted_user) }}<br>{{ format_timestamp(answer.at) }}</p>
{% if answer.reason %}
<p class="user-text">“{{ answer.reason }}”</p>
{% endif %}
{% endif %}
{% endcall %}
{% elif changes %}
<section class="card stack">
  <h2>{{ text.changes.heading }}</h2>
  {{ parts.change_list(changes) }}
</section>
{% endif %}
<div class="card stack">
  <p class="tags">
    <span class="tag {{ 'success' if job.done_at else 'info' }}">{{ icon("check" if job.done_at else "clock") }}{{ job_text.status }}</span>
    {% if job.priority == "high" %}<span class="tag error">{{ text.job.high_priority }}</span>{% endif %}
    {% if job.invoice_number %}<span class="tag info">{{ text.outcomes.invoice.format(number=job.invoice_number) }}</span>{% endif %}
    {% if not total_rows %}<span class="tag neutral">{{ job_text.amount }}</span>{% endif %}
  </p>
  {% if job.description %}
  <p class="user-text">{{ job.description }}</p>
  {% endif %}
  {{ parts.gallery(job.attachments) }}
  {{ parts.price_items(job_text.price_rows) }}
  {{ parts.totals(total_rows, has_divider=true) }}
</div>
{% if is_answerable %}
<form method="post" class="card stack">
  {{ parts.reason_field() }}
  <input type="hidden" name="version" value="{{ job.version }}">
  {% if job.vat_rate is not none %}
  <input type="hidden" name="vatRate" value="{{ job.vat_rate }}">
  {% endif %}
  <div class="actions">
    <button class="button" name="action" value="accept">{{ text.job.accept }}</button>
    <button class="button error" name="action" value="reject">{{ text.layout.reject }}</button>
  </div>
</form>
{% elif job.is_awaiting_answer %}
{{ parts.notice("info", "info", text.layout.read_only) }}
{% elif job.billing_status == "requested" %}
<div class="card stack">
  <p>{{ text.job.in_request }}</p>
  <a class="button neutral" href="{{ request_path }}">{{ email_text.request.view }}</a>
</div>
{% endif %}
{% if job.comment_count %}
{{ parts.app_card(text.job.comments.format(count=job.comment_count), text.job.comments_message, app_url) }}
{% endif %}
{% endblock %}
{% block footer_note %}{{ text.layout.answering_as.format(name=customer.display_name) if is_answerable else super() }}{% endblock %}
