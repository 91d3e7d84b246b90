{% from "partials/controls.html" import icon, notice %}
{% set suggested_message = translate("Hello! I'd like to know more about this property.") if property is defined else "" %}

{# The caller receives the attributes that tie its control to the label and the error. #}
{% macro field(name, label) %}
{% set error = enquiry.field_errors.get(name) %}
<div class="field stack">
  <label for="enquiry-{{ name }}">{{ label }}</label>
  {{ caller({
    "id": "enquiry-" ~ name,
    "name": name,
    "aria-invalid": error and "true",
    "aria-describedby": error and name ~ "-error",
  } | xmlattr) }}
  {% if error %}
  <p class="field-error" id="{{ name }}-error">{{ error }}</p>
  {% endif %}
</div>
{% endmacro %}

<section class="enquiry" id="enquiry">
  {% if enquiry.is_sent %}
  {% call notice("check") %}
  <h2>{{ translate("Message sent") }}</h2>
  <p class="secondary-text">{{ translate("{name} has your message and will get back to you.", name=agent.name) }}</p>
  <a class="text-link" href="{{ property.path if property is defined else agent.profile_path }}#enquiry">{{ translate("Send another message") }}</a>
  {% endcall %}
  {% else %}
  <header class="stack">
    {% if property is defined %}
    <h2>{{ translate("Ask about this property") }}</h2>
    {% else %}
    <span class="notice-icon">{{ icon("message") }}</span>
    <h2>{{ translate("Tell me what you're looking for") }}</h2>
    {% endif %}
    <p class="secondary-text">{{ translate("Leave your phone or e-mail and I'll get back to you.") }}</p>
  </header>
  <form class="stack" method="post" action="{{ agent.profile_path }}/enquiries">
    {% if enquiry.error_message %}
    {# Autofocus scrolls the form into view and announces the error, without JavaScript. #}
    <p class="form-error" role="alert" tabindex="-1" autofocus>{{ enquiry.error_message }}</p>
    {% endif %}
    {% if property is defined %}
    <input type="hidden" name="propertyId" value="{{ property.id }}">
    {% endif %}
    {% call(attributes) field("name", translate("Name")) %}
    <input{{ attributes }} value="{{ enquiry.values.name }}" autocomplete="name" required>
    {% endcall %}
    <div class="field-row">
      {% call(attributes) field("phone", translate("Phone")) %}
      <input{{ attributes }} value="{{ enquiry.values.phone }}" type="tel" autocomplete="tel">
      {% endcall %}
      {% call(attributes) field("email", translate("E-mail")) %}
      <input{{ attributes }} value="{{ enquiry.values.email }}" type="email" autocomplete="email">
      {% endcall %}
    </div>
    {% call(attributes) field("message", translate("Message")) %}
    <textarea{{ attributes }} rows="3">{{ enquiry.values.message if enquiry.error_message else suggested_message }}</textarea>
    {% endcall %}
    {# Honeypot: only a bot fills in a hidden field. #}
    <div hidden><label>Website <input name="website" autocomplete="off"></label></div>
    <button class="button button-primary">{{ translate("Send message") }}</button>
    <p class="caption">{{ translate("Your details go only to {name}, who uses them to reply.", name=agent.name) }}</p>
  </form>
  {% endif %}
</section>
