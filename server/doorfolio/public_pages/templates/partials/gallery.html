{% from "partials/controls.html" import icon, responsive_image %}
{% set photo_count = property.photos | length %}

{% macro carousel() %}
<div class="carousel">
  <ul class="carousel-track" tabindex="0" aria-label="{{ translate('Photos') }}">
    {% for photo in property.photos %}
    <li>{{ caller(photo, translate("Photo {number} of {total}", number=loop.index, total=photo_count), loop.first) }}</li>
    {% endfor %}
  </ul>
  <button class="carousel-arrow icon-button" type="button" aria-label="{{ translate('Previous photo') }}" disabled>{{ icon("previous") }}</button>
  <button class="carousel-arrow icon-button" type="button" aria-label="{{ translate('Next photo') }}" disabled>{{ icon("next") }}</button>
  <p class="carousel-counter requires-script"><span data-photo-number>1</span> / {{ photo_count }}</p>
</div>
{% endmacro %}

<div class="gallery" data-photo-count="{{ photo_count }}">
  {% call(photo, alt, is_cover) carousel() %}
  {% set wide_size = "73rem" if photo_count == 1 else "46rem" if is_cover or photo_count == 2 else "24rem" %}
  <a href="{{ photo.path }}">{{ responsive_image(photo, "(min-width: 60rem) " ~ wide_size ~ ", 100vw", alt, is_priority=is_cover) }}</a>
  {% endcall %}
</div>

<dialog class="viewer" aria-label="{{ translate('Photos') }}">
  {% call(photo, alt, is_cover) carousel() %}
  {{ responsive_image(photo, "100vw", alt) }}
  {% endcall %}
  <form method="dialog">
    <button class="icon-button" aria-label="{{ translate('Close') }}">{{ icon("close") }}</button>
  </form>
</dialog>
