.carousel {
  position: relative;
  height: 100%;
}

.carousel-track {
  display: grid;
  grid-auto-columns: 100%;
  grid-auto-flow: column;
  grid-template-rows: 100%;
  height: 100%;
  overflow: auto hidden;
  overscroll-behavior-x: contain;
  scroll-behavior: smooth;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.carousel-track li {
  overflow: hidden;
  scroll-snap-align: start;
}

.carousel-counter {
  position: absolute;
  right: var(--gutter);
  bottom: 1rem;
  padding: 0.25rem 0.75rem;
  border-radius: 1rem;
  background: rgb(15 23 42 / 78%);
  color: #fff;
  font-size: 0.8125rem;
  font-weight: 700;
  pointer-events: none;
}

.carousel-arrow {
  position: absolute;
  top: calc(50% - 1.375rem);
  left: 1rem;
  color: var(--text);
}

.carousel-arrow + .carousel-arrow {
  right: 1rem;
  left: auto;
}

.carousel-arrow:disabled {
  visibility: hidden;
}

.gallery {
  height: min(75vw, 32rem);
  margin-inline: calc(-1 * var(--gutter));
}

.gallery a {
  display: block;
  height: 100%;
  outline-offset: -3px;
  background: var(--tint);
  cursor: zoom-in;
}

.viewer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: #000;
}

.viewer img {
  object-fit: contain;
}

.viewer form {
  position: absolute;
  top: 1rem;
  right: 1rem;
  color: var(--text);
}

html:has(.viewer[open]) {
  overflow: hidden;
}

@media (pointer: coarse) and (max-width: 59.99rem) {
  .carousel-arrow {
    display: none;
  }
}

/* On wide screens the same track is a mosaic: large photos span two rows and two columns. */
@media (min-width: 60rem) {
  .gallery {
    height: min(34vw, 27rem);
    margin-inline: 0;
  }

  .gallery .carousel-track {
    grid-auto-columns: calc(25% - 0.375rem);
    grid-template-rows: repeat(2, minmax(0, 1fr));
    gap: 0.5rem;
    border-radius: 1.5rem;
  }

  .gallery li:last-child:nth-child(even) {
    grid-row: span 2;
  }

  .gallery li:first-child,
  .gallery[data-photo-count='2'] li {
    grid-area: span 2 / span 2;
  }

  .gallery[data-photo-count='3'] li:first-child {
    grid-column: span 3;
  }

  .gallery[data-photo-count='1'] li {
    grid-column: span 4;
  }

  .gallery img {
    transition: scale 0.5s;
  }

  .gallery a:hover img {
    scale: 1.03;
  }

  .gallery .carousel-counter {
    display: none;
  }
}

@media (scripting: none) {
  .carousel-track {
    scrollbar-width: thin;
  }
}
