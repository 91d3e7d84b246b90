{% macro icon(name) %}
<svg class="icon" aria-hidden="true"><use href="#icon-{{ name }}"/></svg>
{%- endmacro %}

{# `is_priority` marks the page's largest image on the first screen. #}
{% macro responsive_image(photo, sizes, alt="", is_priority=false) %}
<img src="{{ photo.path }}" srcset="{{ photo.srcset }}" sizes="{{ sizes }}" width="{{ photo.width }}" height="{{ photo.height }}"
  alt="{{ alt }}" {% if is_priority %}fetchpriority="high"{% else %}loading="lazy" fetchpriority="low"{% endif %}>
{%- endmacro %}

{% macro avatar(agent) %}
<span class="avatar" aria-hidden="true">
  {% if agent.avatar_path %}
  <img src="{{ agent.avatar_path }}" alt="" loading="lazy" fetchpriority="low">
  {% else %}
  {{ agent.name[:1] | upper }}
  {% endif %}
</span>
{% endmacro %}

{% macro agent_link(agent) %}
<a class="agent-link" href="{{ agent.profile_path }}">
  {{ avatar(agent) }}
  <span>
    <strong>{{ agent.name }}</strong>
    <span class="caption">{{ agent.licence or translate("Real estate agent") }}</span>
  </span>
</a>
{% endmacro %}

{% macro share_button() %}
<button class="icon-button requires-script" type="button" data-event="share" aria-label="{{ translate('Share') }}">{{ icon("share") }}</button>
{% endmacro %}

{# Without a phone, the one contact button leads to the enquiry form. #}
{% macro contact_buttons(agent, whatsapp_message) %}
{% if agent.phone %}
<a class="button button-primary" href="{{ build_whatsapp_url(agent.phone, whatsapp_message) }}" target="_blank" data-event="click">{{ icon("whatsapp") }}WhatsApp</a>
<a class="button" href="tel:{{ agent.phone }}" data-event="click">{{ icon("phone") }}{{ translate("Call") }}</a>
{% else %}
<a class="button button-primary" href="#enquiry" data-event="click">{{ icon("message") }}{{ translate("Contact me") }}</a>
{% endif %}
{% endmacro %}

{% macro notice(icon_name) %}
<div class="notice stack">
  <span class="notice-icon">{{ icon(icon_name) }}</span>
  {{ caller() }}
</div>
{% endmacro %}
