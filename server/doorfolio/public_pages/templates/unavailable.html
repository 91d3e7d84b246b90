{% extends "base.html" %}
{% from "partials/cards.html" import more_properties %}
{% from "partials/controls.html" import agent_link, notice %}

{% block header %}
{% if agent %}
<header class="site-header container">{{ agent_link(agent) }}</header>
{% endif %}
{% endblock %}

{% block content %}
<div class="container">
  {% call notice("home") %}
  <h1>{{ metadata.title }}</h1>
  <p class="secondary-text">{{ metadata.description }}</p>
  {% if agent %}
  <a class="button button-primary" href="{{ agent.profile_path }}">{{ translate("See all properties") }}</a>
  {% endif %}
  {% endcall %}
  {% if agent %}{{ more_properties(agent, suggestions) }}{% endif %}
</div>
{% endblock %}
