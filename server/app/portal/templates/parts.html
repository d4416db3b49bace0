{# Import this file "with context": its macros read the page's variables. #}
{% from "icons.html" import icon %}

{% macro notice(tone, icon_name, message) %}
<p class="notice {{ tone }}">{{ icon(icon_name) }}<span>{{ message }}</span></p>
{% endmacro %}

{# An invalid reason is reported under its field instead. #}
{% macro problem_alert() %}
{% if problem and problem != "invalid_reason" %}
<div role="alert">{{ notice("warning", "warning", text.problems[problem]) }}</div>
{% endif %}
{% endmacro %}

{% macro state_header(tone, icon_name, heading, message) %}
<div class="state-header">
  <span class="icon-box large {{ tone }}">{{ icon(icon_name) }}</span>
  <h1 class="title">{{ heading }}</h1>
  <p class="muted">{{ message }}</p>
</div>
{% endmacro %}

{% macro outcome(tone, icon_name, heading) %}
<section class="outcome {{ tone }}">
  <span class="icon-box">{{ icon(icon_name) }}</span>
  <div>
    <h2>{{ heading }}</h2>
    {{ caller() }}
  </div>
</section>
{% endmacro %}

{% macro totals(rows, note=none, has_divider=false) %}
{% if rows %}
<dl class="amounts totals{{ ' divided' if has_divider }}">
  {% for row in rows %}
  <div><dt>{{ row.label }}</dt><dd>{{ row.amount_text }}</dd></div>
  {% endfor %}
</dl>
{% endif %}
{% if note %}
<p class="caption total-note">{{ note }}</p>
{% endif %}
{% endmacro %}

{% macro price_items(rows) %}
{% if rows %}
<dl class="amounts">
  {% for row in rows %}
  <div><dt>{{ row.description }}<p class="caption">{{ row.calculation }}</p></dt><dd>{{ row.amount }}</dd></div>
  {% endfor %}
</dl>
{% endif %}
{% endmacro %}

{% macro change_list(changes) %}
{% for change in changes %}
<div class="change">
  <strong>{{ text.changes[change.field] }}</strong>
  <dl>
    <div><dt>{{ text.changes.before }}</dt><dd class="user-text">{{ change.old_value or "–" }}</dd></div>
    <div class="warning"><dt>{{ text.changes.now }}</dt><dd class="user-text">{{ change.new_value or "–" }}</dd></div>
  </dl>
</div>
{% endfor %}
{% endmacro %}

{% macro thumbnail(attachment, alt="") %}
<img class="thumbnail" src="{{ attachments_path }}/{{ attachment.id }}/thumbnail{{ token_query }}" alt="{{ alt }}" loading="lazy">
{% endmacro %}

{# A new tab keeps the form's input. #}
{% macro gallery(attachments) %}
{% if attachments %}
<div class="gallery">
  {% for attachment in attachments %}
  {% set is_video = attachment.mime.startswith("video/") %}
  <a href="{{ attachments_path }}/{{ attachment.id }}/content{{ token_query }}" target="_blank" rel="noreferrer">
    {{ thumbnail(attachment, (text.job.video if is_video else text.job.photo).format(number=loop.index)) }}
    {% if is_video %}<span class="play">{{ icon("play") }}</span>{% endif %}
  </a>
  {% endfor %}
</div>
{% endif %}
{% endmacro %}

{# A request's line, which expands to its job. The caller supplies the tag or caption. #}
{% macro line_details(line) %}
{% set attachments = attachments_by_job_id.get(line.job_id) %}
<details>
  <summary>
    {% if attachments %}
    {{ thumbnail(attachments[0]) }}
    {% elif attachments_by_job_id %}
    <span class="icon-box neutral placeholder">{{ icon("document") }}</span>
    {% endif %}
    <span class="line-text">
      <span class="line-title"><strong>{{ line.text.title }}</strong> <b>{{ line.text.amount }}</b></span>
      <span class="line-status">{{ caller() }}<span class="expander">{{ icon("chevron") }}</span></span>
    </span>
  </summary>
  <div class="stack line-job">
    <p class="caption">{{ line.text.status }}</p>
    <p class="user-text">{{ line.text.description or text.job.no_description }}</p>
    {{ price_items(line.text.price_rows) }}
    {{ change_list(changes_by_job_id.get(line.job_id, [])) }}
    {{ gallery(attachments) }}
  </div>
</details>
{% endmacro %}

{% macro field(name, label, error=none) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {{ caller({"id": name, "name": name, "aria-invalid": "true" if error else none, "aria-describedby": name ~ "-error" if error else none} | xmlattr) }}
  {% if error %}
  <p class="field-error" id="{{ name }}-error" role="alert">{{ error }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro reason_field() %}
{% set error = text.problems.invalid_reason.format(max_length=max_reason_length) if problem == "invalid_reason" else none %}
{% call(attributes) field("reason", text.layout.reason.format(name=provider.display_name), error) %}
<textarea{{ attributes }} rows="2" maxlength="{{ max_reason_length }}">{{ reason }}</textarea>
{% endcall %}
{% endmacro %}

{% macro app_card(heading, message, url) %}
<div class="card link-row">
  <span class="icon-box primary">{{ icon("phone") }}</span>
  <div>
    {% if url %}<a href="{{ url }}" rel="noreferrer">{{ heading }}</a>{% else %}<strong>{{ heading }}</strong>{% endif %}
    <p class="caption">{{ message }}</p>
  </div>
  {% if url %}{{ icon("chevron") }}{% endif %}
</div>
{% endmacro %}
