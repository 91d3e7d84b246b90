.enquiry {
  display: flex;
  flex-wrap: wrap;
  gap: 1.25rem 3rem;
  padding: clamp(1.25rem, 3.5vw, 2.5rem);
  border-radius: 1.5rem;
  background: var(--surface);
}

.enquiry header {
  --stack-gap: 0.5rem;
  flex: 1 1 20rem;
}

.enquiry form {
  --stack-gap: 1rem;
  flex: 2 1 28rem;
}

.enquiry .notice {
  padding-block: 1rem;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: 1rem;
}

.field {
  --stack-gap: 0.375rem;
}

.field label {
  font-size: 0.9375rem;
  font-weight: 700;
}

.field :is(input, textarea) {
  width: 100%;
  padding: 0.75rem 0.875rem;
  /* Meets 3:1 against the light and the dark surface. */
  border: 1px solid #848e9e;
  border-radius: 0.75rem;
  outline-offset: -1px;
  background: var(--background);
}

.field textarea {
  resize: vertical;
}

.field :is(input, textarea)[aria-invalid] {
  border-color: var(--error);
  box-shadow: 0 0 0 1px var(--error);
}

.field-error {
  color: var(--error);
  font-size: 0.9375rem;
  font-weight: 600;
}

.form-error {
  padding: 0.625rem 0.875rem;
  border-radius: 0.75rem;
  outline: none;
  background: var(--error);
  color: var(--background);
  font-weight: 700;
}
