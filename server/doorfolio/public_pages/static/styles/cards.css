.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(18.5rem, 100%), 1fr));
  gap: 1.5rem;
}

.card {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 1.5rem;
  background: var(--card);
  box-shadow: var(--shadow);
  transition: box-shadow 0.25s;
}

.card:hover {
  box-shadow: var(--raised-shadow);
}

.card-photo {
  position: relative;
  aspect-ratio: 3 / 2;
  overflow: hidden;
  background: var(--tint);
}

.card-photo img {
  position: absolute;
  transition: scale 0.5s;
}

.card:hover img {
  scale: 1.04;
}

.card > .badge {
  position: absolute;
  top: 0.875rem;
  left: 0.875rem;
}

.card-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.375rem;
  padding: 1.125rem 1.25rem;
}

.card-title {
  display: -webkit-box;
  overflow: hidden;
  font-size: 1.125rem;
  line-height: 1.3;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

/* Extends the title's link over the whole card. */
.card-title a::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: 1.5rem;
  outline: inherit;
  outline-offset: -3px;
}

.location {
  display: flex;
  gap: 0.25rem;
  color: var(--secondary-text);
  line-height: 1.25;
}

.card .location {
  font-size: 0.9375rem;
}

.card-prices {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 0.75rem;
  margin-top: auto;
  padding-block: 0.375rem;
}

.price {
  color: var(--primary-text);
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.price small {
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 400;
  letter-spacing: 0;
}

.card-prices .price + .price {
  color: var(--text);
  font-size: 1rem;
}

.card-facts {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem 1.125rem;
  padding-top: 0.875rem;
  border-top: 1px solid var(--border);
  font-size: 0.9375rem;
  font-weight: 600;
}

.card-facts li {
  display: flex;
  align-items: center;
  gap: 0.375rem;
}

.card-facts .icon {
  color: var(--secondary-text);
}

.card-answers {
  /* Positioned, so that the buttons stack above the card's link. */
  position: relative;
  padding: 0 1rem 1rem;
}

.card-answers .button {
  gap: 0.375rem;
  min-height: 3rem;
  padding-inline: 0.625rem;
  font-size: 0.9375rem;
}

.card-answers [value='not_interested'][aria-pressed='true'] {
  border-color: var(--text);
  background: var(--text);
  color: var(--background);
}

.card-answers [aria-pressed='true'] .icon {
  fill: currentColor;
}

.pagination {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 1.25rem;
  margin-top: 2rem;
  font-weight: 600;
}

.pagination p {
  grid-column: 2;
}

.pagination [rel='prev'] {
  justify-self: end;
}
