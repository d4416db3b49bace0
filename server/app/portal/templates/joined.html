{% extends "customer_layout.html" %}
{% import "parts.html" as parts with context %}
{% from "icons.html" import icon %}
{% set heading = text.invite.joined_heading.format(project=project.name) %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<div class="card">
  {{ parts.state_header("success", "check", heading, text.invite.address.format(email=customer.email)) }}
</div>
{% for entries in digest.waiting.values() %}
<h2 class="intro">{{ email_text.digest.waiting }}</h2>
<ul class="card lines">
  {% for entry in entries %}
  <li class="link-row">
    <div>
      {# This page answers a POST, so the browser could not come back to it. #}
      <a href="{{ entry.url }}" target="_blank" rel="noreferrer">{{ entry.title }}</a>
      <p class="caption">{{ entry.amount }}</p>
    </div>
    {{ icon("chevron") }}
  </li>
  {% endfor %}
  {% if digest.omitted_count %}
  <li class="muted">{{ email_text.layout.more.format(count=digest.omitted_count) }}</li>
  {% endif %}
</ul>
{% else %}
{{ parts.notice("info", "info", text.invite.nothing_waiting) }}
{% endfor %}
{% endblock %}
{% block footer_note %}{{ text.invite.same_account }}{% endblock %}
