{% extends "base.html" %}
{% from "partials/cards.html" import property_card %}
{% from "partials/controls.html" import contact_buttons, icon, notice %}
{% from "partials/hero.html" import hero %}

{% macro answer_button(property, answer, icon_name, label) %}
<button class="button" name="answer" value="{{ answer }}" aria-pressed="{{ (answers.get(property.id) == answer) | tojson }}">{{ icon(icon_name) }}{{ label }}</button>
{% endmacro %}

{% block content %}
{% call hero(agent, properties, metadata.title, agent.name) %}
<p>{{ metadata.description }}</p>
{% if agent.phone %}
<div class="button-row">
  {{ contact_buttons(agent, translate("Hello! I'd like to talk about the properties you picked: {url}", url=metadata.url)) }}
</div>
{% endif %}
{% endcall %}

<section class="section container">
  {% if properties %}
  {% set answer_count = properties | selectattr("id", "in", answers) | list | length %}
  <div class="section-header">
    <h2>{{ translate("Your shortlist") }}</h2>
    <p class="badge badge-tinted">{{ translate("{number} of {total} answered", number=answer_count, total=properties | length) }}</p>
  </div>
  <ul class="card-grid">
    {% for property in properties %}
    {% call property_card(property, is_priority=loop.first) %}
    <form class="card-answers button-row" method="post" action="{{ shortlist_path }}/answers" aria-label="{{ property.title }}">
      <input type="hidden" name="propertyId" value="{{ property.id }}">
      {{ answer_button(property, "interested", "heart", translate("Interested")) }}
      {{ answer_button(property, "not_interested", "close", translate("Not for me")) }}
    </form>
    {% endcall %}
    {% endfor %}
  </ul>
  {% else %}
  {% call notice("home") %}
  <h2>{{ translate("These properties are no longer available") }}</h2>
  <a class="button button-primary" href="{{ agent.profile_path }}">{{ translate("See all properties") }}</a>
  {% endcall %}
  {% endif %}
</section>
{% endblock %}
