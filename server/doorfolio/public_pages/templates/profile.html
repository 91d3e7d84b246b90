{% extends "base.html" %}
{% from "partials/cards.html" import property_card %}
{% from "partials/controls.html" import contact_buttons, icon, notice, share_button %}
{% from "partials/hero.html" import hero %}

{% macro grid_url(transaction, page_number=1) -%}
{{ agent.profile_path }}{{ ProfileFilter(transaction, page_number).build_query_string() }}#properties
{%- endmacro %}

{% macro filter_chip(transaction, label) %}
<a class="chip" href="{{ grid_url(transaction) }}" {% if transaction == profile_filter.transaction %}aria-current="true"{% endif %}>
  {{ label }} <span>{{ property_counts[transaction] }}</span>
</a>
{% endmacro %}

{% block content %}
{% call hero(agent, properties, agent.name, translate("Real estate agent")) %}
{% if agent.bio %}
<p class="multiline">{{ agent.bio }}</p>
{% endif %}
<div class="button-row">
  {{ contact_buttons(agent, translate("Hello! I saw your properties and would like to talk: {url}", url=metadata.url)) }}
  {{ share_button() }}
</div>
{% endcall %}

<section class="section container" id="properties">
  <div class="section-header">
    <h2>{{ translate("Properties") }}</h2>
    {% if property_counts[none] %}
    <nav class="chips" aria-label="{{ translate('Filter properties') }}">
      {{ filter_chip(none, translate("All")) }}
      {{ filter_chip("sale", translate("For sale")) }}
      {{ filter_chip("rent", translate("For rent")) }}
    </nav>
    {% endif %}
  </div>

  {% if properties %}
  <ul class="card-grid">
    {% for property in properties %}
    {{ property_card(property, is_priority=loop.first, is_rent_first=profile_filter.transaction == "rent") }}
    {% endfor %}
  </ul>
  {% else %}
  {% call notice("home") %}
  <h3>{{ translate("No properties here right now") }}</h3>
  <p class="secondary-text">{{ translate("Send me a message and I'll let you know when something comes up.") }}</p>
  {% endcall %}
  {% endif %}

  {% if page_count > 1 %}
  {% set page_number = profile_filter.page_number %}
  <nav class="pagination" aria-label="{{ translate('Pages') }}">
    {% if page_number > 1 %}
    <a class="icon-button" rel="prev" href="{{ grid_url(profile_filter.transaction, page_number - 1) }}" aria-label="{{ translate('Previous page') }}">{{ icon("previous") }}</a>
    {% endif %}
    <p>{{ translate("Page {number} of {total}", number=page_number, total=page_count) }}</p>
    {% if page_number < page_count %}
    <a class="icon-button button-primary" rel="next" href="{{ grid_url(profile_filter.transaction, page_number + 1) }}" aria-label="{{ translate('Next page') }}">{{ icon("next") }}</a>
    {% endif %}
  </nav>
  {% endif %}
</section>

<div class="section container">
  {% include "partials/enquiry.html" %}
</div>
{% endblock %}
