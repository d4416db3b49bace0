{% extends "layout.html" %}
{% import "parts.html" as parts with context %}
{% block title %}{{ text[section].heading }}{% endblock %}
{% block content %}
<div class="card">{{ parts.state_header("neutral", icon_name, text[section].heading, text[section].message) }}</div>
{% endblock %}
