.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.card + .form {
  margin-top: 8px;
}

.field {
  display: grid;
  gap: 8px;
}

.field input {
  width: 100%;
  min-height: 48px;
  padding: 12px 16px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  outline-offset: -1px;
}

.field input::placeholder {
  color: var(--text-secondary);
}

.field input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field .code-input::placeholder {
  color: var(--input-border);
  font-weight: 400;
}

.field .code-input {
  font-size: 1.75rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.4em;
  text-align: center;
  text-indent: 0.4em;
}

.field-message {
  display: flex;
  gap: 6px;
  font-size: 0.875rem;
  line-height: 1.25rem;
}

.field-message[role='alert'] {
  color: var(--danger);
}

.field-message[role='status'] {
  color: var(--success);
}

.form-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-evenly;
}
