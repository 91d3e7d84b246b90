/*
 * loading="lazy" downloads images several screens ahead, which delays the cover photo on a slow
 * connection. Until the first interaction (see loading.js), off-screen photos are not rendered.
 */
@media (scripting: enabled) and (max-width: 59.99rem) {
  body:not(.has-interaction) :is(.card-photo, .gallery li + li) {
    content-visibility: auto;
  }

  /* Browsers still render an element that is within 1.5 times its own size of the screen. */
  body:not(.has-interaction) .gallery li + li {
    translate: 200%;
  }
}
