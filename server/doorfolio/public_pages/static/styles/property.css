.property-layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2rem 3.5rem;
  margin-top: clamp(1.25rem, 2.5vw, 2rem);
}

.property-layout h1 {
  font-size: clamp(1.625rem, 1.3rem + 1.4vw, 2.375rem);
  letter-spacing: -0.025em;
}

.property-section {
  margin-top: 2rem;
}

.property-section p {
  font-size: 1.0625rem;
  line-height: 1.65;
}

.price-panel {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem clamp(1.25rem, 4vw, 3rem);
  margin-top: 0.5rem;
  padding: 1rem 1.25rem;
  border-radius: 1rem;
  background: var(--tint);
}

.price-panel .price {
  font-size: clamp(1.75rem, 1.5rem + 1vw, 2.125rem);
  line-height: 1.2;
}

.fact-tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
}

.fact-tiles li {
  display: flex;
  flex: 1 1 40%;
  align-items: center;
  gap: clamp(0.5rem, 2.2vw, 0.75rem);
  padding: 0.75rem clamp(0.625rem, 3.2vw, 1rem);
  border: 1px solid var(--border);
  border-radius: 1rem;
  line-height: 1.25;
  overflow-wrap: normal;
}

.fact-tiles .icon {
  color: var(--primary-text);
  font-size: 1.25rem;
}

.fact-tiles strong {
  display: block;
  font-size: 1.125rem;
}

.details div {
  display: flex;
  justify-content: space-between;
  gap: 1.5rem;
  padding-block: 0.75rem;
  border-bottom: 1px solid var(--border);
}

.details dt {
  flex: none;
  color: var(--secondary-text);
}

.details dd {
  font-weight: 600;
  text-align: right;
}

.agent-card {
  --stack-gap: 1rem;
  padding: 1.5rem;
  border: 1px solid var(--border);
  border-radius: 1.5rem;
  background: var(--card);
  box-shadow: var(--shadow);
}

.agent-card .avatar {
  --size: 3.75rem;
}

.agent-card strong {
  font-size: 1.25rem;
}

.agent-card .multiline {
  display: -webkit-box;
  overflow: hidden;
  font-size: 0.9375rem;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 6;
}

.agent-card .text-link {
  margin-block: -0.5rem;
}

@media (min-width: 42rem) {
  .fact-tiles li {
    flex-basis: 0;
  }
}

@media (max-width: 59.99rem) {
  .property-page {
    padding-bottom: 4.5rem;
  }

  .contact-bar {
    position: fixed;
    inset: auto 0 0;
    z-index: 2;
    padding: 0.625rem var(--gutter);
    border-top: 1px solid var(--border);
    background: var(--card);
    box-shadow: 0 -8px 24px rgb(15 23 42 / 7%);
  }
}

@media (min-width: 60rem) {
  .property-layout {
    grid-template-columns: minmax(0, 1fr) 23.25rem;
  }

  .agent-card {
    position: sticky;
    top: 1.5rem;
    grid-area: 1 / 2 / span 2;
    align-self: start;
  }
}
