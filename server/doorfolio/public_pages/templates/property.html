{% extends "base.html" %}
{% from "partials/cards.html" import more_properties, price_text %}
{% from "partials/controls.html" import agent_link, contact_buttons, icon, share_button %}

{% macro detail_row(label, value) %}
{% if value %}
<div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
{% endif %}
{% endmacro %}

{% block body_attributes %}class="property-page" data-property-id="{{ property.id }}"{% endblock %}

{% block header %}
<header class="site-header container">
  {{ agent_link(agent) }}
  {{ share_button() }}
</header>
{% endblock %}

{% block content %}
<div class="container">
  {% include "partials/gallery.html" %}

  <div class="property-layout">
    <article>
      <div class="stack">
        <p class="chips">
          <span class="badge">{{ property.transaction_label }}</span>
          <span class="badge badge-tinted">{{ property.type_label }}</span>
        </p>
        <h1>{{ property.title }}</h1>
        <p class="location">{{ icon("location") }}{{ property.address }}</p>
        <div class="price-panel">
          {% for price in property.prices %}
          <div>
            <p class="caption">{{ translate("Rent") if price.transaction == "rent" else translate("Sale price") }}</p>
            {{ price_text(price) }}
          </div>
          {% endfor %}
        </div>
        <ul class="fact-tiles">
          {% for fact in property.facts %}
          <li>{{ icon(fact.icon) }}<p><strong>{{ fact.value }}</strong> <span class="caption">{{ fact.label }}</span></p></li>
          {% endfor %}
        </ul>
      </div>

      <section class="property-section stack">
        <h2>{{ translate("About this property") }}</h2>
        {% if property.description %}
        <p class="multiline">{{ property.description }}</p>
        {% endif %}
        <dl class="details">
          {{ detail_row(translate("Property type"), property.type_label) }}
          {{ detail_row(translate("Price per m²"), property.sale_price_per_m2) }}
          {{ detail_row(translate("Listed on"), property.publication_date) }}
        </dl>
      </section>
    </article>

    <section class="agent-card stack" aria-label="{{ translate('Real estate agent') }}">
      {{ agent_link(agent) }}
      <div class="contact-bar button-row">
        {{ contact_buttons(agent, translate("Hello! I'm interested in {title}: {url}", title=property.title, url=metadata.url)) }}
      </div>
      {% if agent.bio %}
      <p class="multiline secondary-text">{{ agent.bio }}</p>
      {% endif %}
      <a class="text-link" href="{{ agent.profile_path }}">{{ translate("See all properties") }}{{ icon("next") }}</a>
    </section>

    {% include "partials/enquiry.html" %}
  </div>

  {{ more_properties(agent, suggestions) }}
</div>
{% endblock %}
