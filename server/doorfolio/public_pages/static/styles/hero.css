.hero {
  --focus: var(--on-primary);
  overflow: hidden;
  border-radius: 0 0 2rem 2rem;
  background: var(--primary);
  box-shadow: 0 1px var(--border);
  color: var(--on-primary);
}

.hero .container {
  position: relative;
}

.hero-content {
  --stack-gap: 1rem;
  max-width: 36rem;
  padding-block: 2rem 1.75rem;
}

.hero .avatar {
  --size: 5.5rem;
  box-shadow:
    0 0 0 3px var(--primary),
    0 0 0 5px var(--on-primary);
}

.hero h1 {
  font-size: clamp(2rem, 1.3rem + 2.8vw, 3.5rem);
  line-height: 1.1;
  letter-spacing: -0.03em;
  text-wrap: balance;
}

.hero-subtitle {
  margin-top: 0.375rem;
  font-size: 0.9375rem;
  font-weight: 700;
  text-wrap: balance;
}

.hero :is(.button, .icon-button) {
  border-color: currentColor;
  background: var(--primary);
}

.hero .icon-button {
  width: 3.25rem;
  height: 3.25rem;
}

.hero .button-primary {
  border-color: var(--on-primary);
  background: var(--on-primary);
  color: var(--primary);
}

.hero .button {
  flex-grow: 1;
  gap: 0.375rem;
  padding-inline: 0.375rem;
}

.arches {
  position: absolute;
  top: 2rem;
  right: var(--gutter);
  display: flex;
  align-items: end;
  gap: 3%;
  width: 8rem;
  height: 5.5rem;
}

.arch {
  position: relative;
  flex: 4;
  height: 72%;
  overflow: hidden;
  border-radius: 20rem 20rem 0 0;
}

.arch::before {
  content: '';
  position: absolute;
  inset: 0;
  background: var(--on-primary);
  opacity: 0.16;
}

/* The doorknob. */
.arch::after {
  content: '';
  position: absolute;
  top: 56%;
  right: 15%;
  width: clamp(0.25rem, 13%, 1.25rem);
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--primary);
}

.arch:nth-child(2) {
  flex: 5.5;
  height: 100%;
}

.arch:nth-child(3) {
  flex: 2.25;
  height: 46%;
}

.arch:nth-child(3)::before {
  background: var(--accent);
  opacity: 1;
}

.arch img {
  position: relative;
  z-index: 1;
  display: none;
}

@media (min-width: 60rem) {
  .hero {
    border-radius: 0 0 3rem 3rem;
    font-size: 1.0625rem;
  }

  .hero .container {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 3rem;
  }

  .hero-content {
    --stack-gap: 1.25rem;
    align-content: center;
    padding-block: 3rem;
  }

  .hero .button-row {
    max-width: 26rem;
  }

  .arches {
    position: static;
    align-self: end;
    width: auto;
    height: 24rem;
    margin-top: 3rem;
  }

  .arch img {
    display: block;
  }
}
