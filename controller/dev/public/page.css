* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

body {
  max-width: 1200px;
  margin: auto;
  padding: 32px 20px;
  color: var(--text);
  background: var(--background);
  font:
    16px/22px Inter,
    system-ui,
    sans-serif;
}
main {
  display: grid;
  gap: 20px;
}
h1 {
  font-size: 28px;
  line-height: 34px;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 20px;
  line-height: 26px;
  overflow-wrap: anywhere;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  margin-bottom: 28px;
}
.page-header div {
  flex: 1 1 200px;
}
#gates {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(340px, 100%), 1fr));
  gap: 20px;
}

.caption {
  color: var(--text-secondary);
  font-size: 14px;
  font-weight: 400;
  line-height: 20px;
}
.label {
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.waiting {
  display: grid;
  gap: 4px;
  padding: 72px 20px;
  text-align: center;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  font-size: 14px;
  font-weight: 600;
}
.pill {
  flex: none;
  padding: 4px 12px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
}
.pill::before {
  content: '';
  display: inline-block;
  width: 6px;
  height: 6px;
  margin: 0 6px 1px 0;
  border-radius: 50%;
  background: currentColor;
}

button {
  min-height: 48px;
  padding: 0 20px;
  border: 0;
  border-radius: 14px;
  color: inherit;
  background: var(--surface-muted);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
  transition:
    transform 150ms,
    opacity 150ms;
}
button.primary {
  color: var(--on-primary);
  background: var(--primary);
}
button:active {
  transform: scale(0.97);
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}

input[name='text'] {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  color: inherit;
  background: transparent;
  font: inherit;
  text-overflow: ellipsis;
}
input::placeholder {
  color: var(--text-secondary);
}
input[role='switch'] {
  flex: none;
  width: 48px;
  height: 28px;
  padding: 2px;
  border-radius: 14px;
  background: var(--input-border);
  appearance: none;
  cursor: pointer;
}
input[role='switch']::before {
  content: '';
  display: block;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--on-primary);
  transition: transform 150ms;
}
input[role='switch']:checked {
  background: var(--primary);
}
input[role='switch']:checked::before {
  transform: translateX(20px);
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    transition: none !important;
  }
}
