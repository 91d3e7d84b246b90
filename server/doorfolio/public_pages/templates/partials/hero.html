{% from "partials/controls.html" import avatar, responsive_image %}

{# On wide screens, the two large arches frame the covers of the first two properties. #}
{% macro hero(agent, properties, title, subtitle) %}
<header class="hero">
  <div class="container">
    <div class="hero-content stack">
      {{ avatar(agent) }}
      <div>
        <h1>{{ title }}</h1>
        <p class="hero-subtitle">{{ [subtitle, agent.licence] | select | join(" · ") }}</p>
      </div>
      {{ caller() }}
    </div>
    <div class="arches">
      {% for index in (1, 0) %}
      <div class="arch">
        {% if properties | length > index and properties[index].photos %}
        {{ responsive_image(properties[index].photos[0], "32rem") }}
        {% endif %}
      </div>
      {% endfor %}
      <div class="arch"></div>
    </div>
  </div>
</header>
{% endmacro %}
