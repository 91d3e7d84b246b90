{% from "partials/controls.html" import icon, responsive_image %}

{% macro price_text(price) %}
<p class="price">{{ price.text }}{% if price.period %}<small>{{ price.period }}</small>{% endif %}</p>
{% endmacro %}

{# The content of a call block follows the card's text. #}
{% macro property_card(property, is_priority=false, is_rent_first=false) %}
<li class="card" id="property-{{ property.id }}">
  <div class="card-photo">
    {% for cover in property.photos[:1] %}
    {{ responsive_image(cover, "(min-width: 63rem) 24rem, (min-width: 43rem) 45vw, 90vw", is_priority=is_priority) }}
    {% endfor %}
  </div>
  <span class="badge">{{ property.transaction_label }}</span>
  <div class="card-body">
    <h3 class="card-title"><a href="{{ property.path }}">{{ property.title }}</a></h3>
    <p class="location">{{ icon("location") }}{{ property.location }}</p>
    <div class="card-prices">
      {% for price in (property.prices | reverse if is_rent_first else property.prices) %}
      {{ price_text(price) }}
      {% endfor %}
    </div>
    <ul class="card-facts">
      {% for fact in property.facts %}
      <li>{{ icon(fact.icon) }}{{ fact.value }} <span class="visually-hidden">{{ fact.label }}</span></li>
      {% endfor %}
    </ul>
  </div>
  {% if caller is defined %}{{ caller() }}{% endif %}
</li>
{% endmacro %}

{% macro more_properties(agent, properties) %}
{% if properties %}
<section class="section">
  <div class="section-header">
    <h2>{{ translate("More from this agent") }}</h2>
    <a class="text-link" href="{{ agent.profile_path }}#properties">{{ translate("See all") }}{{ icon("next") }}</a>
  </div>
  <ul class="card-grid">
    {% for property in properties %}{{ property_card(property) }}{% endfor %}
  </ul>
</section>
{% endif %}
{% endmacro %}
