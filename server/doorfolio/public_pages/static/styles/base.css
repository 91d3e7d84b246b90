/* The color variables are generated from the agent's theme: see palette.py. */
@font-face {
  font-family: Nunito;
  font-weight: 400 700;
  /* A late font is skipped for that page view, so text never moves. */
  font-display: optional;
  src: url('/assets/nunito.woff2') format('woff2');
}

:root {
  --gutter: clamp(1rem, 5vw, 2.5rem);
  --shadow: 0 1px 2px rgb(15 23 42 / 6%), 0 8px 24px rgb(15 23 42 / 7%);
  --raised-shadow: 0 2px 6px rgb(15 23 42 / 8%), 0 18px 40px rgb(15 23 42 / 14%);
  color-scheme: var(--mode);
  scroll-padding-block: 1.5rem 6rem;
  -webkit-text-size-adjust: 100%;
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font-family: Nunito, ui-rounded, Roboto, 'Segoe UI', Arial, sans-serif;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1,
h2,
h3 {
  line-height: 1.2;
  letter-spacing: -0.015em;
}

h2 {
  font-size: clamp(1.25rem, 1.1rem + 0.8vw, 1.625rem);
  text-wrap: balance;
}

a {
  color: inherit;
  text-decoration: none;
}

ul {
  padding: 0;
  list-style: none;
}

img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 3px solid var(--focus, var(--primary-text));
  outline-offset: 2px;
}

.container {
  width: 100%;
  max-width: 78rem;
  margin-inline: auto;
  padding-inline: var(--gutter);
}

.section {
  margin-top: clamp(2rem, 5vw, 3.5rem);
}

.section-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem 1.5rem;
  margin-bottom: 1.25rem;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--stack-gap, 0.75rem);
}

.secondary-text {
  color: var(--secondary-text);
}

.caption {
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.multiline {
  white-space: pre-line;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-sprite {
  display: none;
}

.site-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  padding-block: clamp(0.5rem, 1.5vw, 1rem);
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0.25rem 1.5rem;
  padding-block: 2.5rem;
  text-align: center;
}

@media (prefers-reduced-motion: reduce) {
  * {
    scroll-behavior: auto !important;
    transition: none !important;
  }
}

@media (scripting: none) {
  .requires-script {
    display: none !important;
  }
}
