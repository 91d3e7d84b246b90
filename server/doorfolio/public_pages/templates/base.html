<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ metadata.title }}</title>
  <meta name="description" content="{{ metadata.description }}">
  {% if metadata.is_indexable %}
  <link rel="canonical" href="{{ metadata.url }}">
  {% else %}
  <meta name="robots" content="noindex">
  {% endif %}
  {% if metadata.url %}
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="{{ agent.name }}">
  <meta property="og:title" content="{{ metadata.title }}">
  <meta property="og:description" content="{{ metadata.description }}">
  <meta property="og:url" content="{{ metadata.url }}">
  {% endif %}
  {% if metadata.image_url %}
  <meta property="og:image" content="{{ metadata.image_url }}">
  <meta property="og:image:width" content="{{ PREVIEW_SIZE[0] }}">
  <meta property="og:image:height" content="{{ PREVIEW_SIZE[1] }}">
  <meta name="twitter:card" content="summary_large_image">
  {% endif %}
  <meta name="theme-color" content="{{ theme_color }}">
  <link rel="icon" href="/assets/icon.svg" type="image/svg+xml">
  <link rel="preload" href="/assets/nunito.woff2" as="font" type="font/woff2" fetchpriority="low" crossorigin>
  <style>{{ stylesheet | safe }}</style>
  {% if metadata.structured_data %}
  <script type="application/ld+json">
    {{ dict(metadata.structured_data, **{"@context": "https://schema.org"}) | tojson }}
  </script>
  {% endif %}
</head>
<body {% if agent %}data-profile-path="{{ agent.profile_path }}"{% endif %} {% block body_attributes %}{% endblock %}>
  {% include "partials/icons.html" %}
  {% block header %}{% endblock %}
  <main>
    {% block content %}{% endblock %}
  </main>
  <footer class="site-footer container caption">
    {% if agent %}
    <strong>{{ agent.name }}</strong>
    {% if agent.licence %}<p>{{ agent.licence }}</p>{% endif %}
    {% if agent.phone %}<p>{{ format_phone(agent.phone) }}</p>{% endif %}
    {% endif %}
    <p>{{ translate("Made with Doorfolio") }}</p>
  </footer>
  <div class="toast" role="status" data-copied-text="{{ translate('Link copied') }}" data-prompt-text="{{ translate('Copy this link') }}"></div>
  <script type="module">{{ script | safe }}</script>
</body>
</html>
