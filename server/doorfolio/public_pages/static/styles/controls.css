.button,
.icon-button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 2.75rem;
  border: 1px solid var(--border);
  border-radius: 2rem;
  background: var(--card);
  font-weight: 700;
  line-height: 1.2;
  text-align: center;
  cursor: pointer;
  transition:
    box-shadow 0.2s,
    scale 0.1s;
}

:is(.button, .icon-button, .chip):hover {
  box-shadow: var(--raised-shadow);
}

:is(.button, .icon-button, .chip):active {
  scale: 0.97;
}

.button {
  min-height: 3.25rem;
  padding: 0.5rem 1.25rem;
}

.icon-button {
  flex: none;
  width: 2.75rem;
  padding: 0;
}

.chip {
  gap: 0.375rem;
  padding-inline: clamp(0.75rem, 3.5vw, 1.125rem);
  font-size: 0.9375rem;
}

.chip span {
  font-weight: 400;
}

.button-primary,
.button[aria-pressed='true'],
.chip[aria-current] {
  border-color: var(--primary-outline);
  background: var(--primary);
  color: var(--on-primary);
}

.button-row,
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

.button-row .button {
  flex: 1 1 auto;
}

.button-row .button-primary {
  flex-grow: 4;
}

.text-link {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  min-height: 2.75rem;
  color: var(--primary-text);
  font-weight: 700;
}

.text-link:hover {
  text-decoration: underline;
}

.badge {
  padding: 0.25rem 0.75rem;
  border-radius: 1rem;
  background: var(--accent);
  /* Outlines an accent that matches the page background. */
  box-shadow: inset 0 0 0 1px rgb(128 128 128 / 22%);
  color: var(--on-accent);
  font-size: 0.8125rem;
  font-weight: 700;
}

.badge-tinted {
  background: var(--tint);
  box-shadow: none;
  color: var(--primary-text);
}

.avatar {
  --size: 2.75rem;
  display: grid;
  flex: none;
  grid-template: 100% / 100%;
  place-items: center;
  width: var(--size);
  height: var(--size);
  overflow: hidden;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font-size: calc(var(--size) * 0.42);
  font-weight: 700;
}

.agent-link {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  line-height: 1.3;
}

.agent-link strong {
  display: block;
}

.notice {
  justify-items: center;
  max-width: 32rem;
  margin-inline: auto;
  padding-block: clamp(2rem, 6vw, 4rem);
  text-align: center;
  text-wrap: balance;
}

.container:only-child > .notice:only-child {
  margin-top: 18vh;
}

.notice h1 {
  font-size: clamp(1.625rem, 5vw, 2rem);
}

.notice .button {
  margin-top: 0.75rem;
}

.notice-icon {
  display: grid;
  place-items: center;
  width: 5rem;
  height: 6rem;
  margin-bottom: 0.5rem;
  padding-top: 0.5rem;
  border-radius: 2.5rem 2.5rem 0.75rem 0.75rem;
  background: var(--tint);
  color: var(--primary-text);
  font-size: 1.75rem;
}

.toast:not(:empty) {
  position: fixed;
  bottom: 6.5rem;
  left: 50%;
  z-index: 3;
  padding: 0.75rem 1.5rem;
  border-radius: 1.25rem;
  background: var(--text);
  color: var(--background);
  font-weight: 700;
  transform: translateX(-50%);
}
