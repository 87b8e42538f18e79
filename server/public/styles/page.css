/* The layout and components that every page uses. */

.page {
  display: flex;
  flex-direction: column;
  max-width: 27rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 20px 20px 4px;
}

.page main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.page main:has(.message) {
  margin-block: auto;
}

.page-glow {
  background: radial-gradient(22rem 20rem at 50% 7rem, var(--glow), transparent)
    no-repeat;
}

.page-footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  margin-top: auto;
  padding-top: 8px;
}

.page-footer a {
  padding: 12px 0;
  color: inherit;
  font-weight: 400;
}

.intro {
  display: grid;
  justify-items: center;
  gap: 6px;
  color: var(--text-secondary);
  text-align: center;
}

.intro h1 {
  color: var(--text);
}

.intro p {
  text-wrap: balance;
}

.intro-mark {
  margin: clamp(12px, 5vh, 64px) 0 14px;
}

.intro:has(.intro-mark) {
  margin-bottom: 16px;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
}

.icon-tile .icon {
  width: 20px;
  height: 20px;
}

.icon-tile-large {
  width: 80px;
  height: 80px;
  border-radius: 24px;
}

.icon-tile-large .icon {
  width: 40px;
  height: 40px;
  stroke-width: 1.4;
}

.tone-neutral {
  background: var(--surface-muted);
  color: var(--text-secondary);
}

.tone-accent {
  background: var(--accent-tint);
  color: var(--accent);
}

.tone-success {
  background: var(--success-tint);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.tone-danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.tone-info {
  background: var(--info-tint);
  color: var(--info);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row strong,
.row .caption {
  display: block;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 12px 20px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.85;
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: transform 150ms;
  }

  .button:active {
    transform: scale(0.97);
  }
}

.button-secondary {
  background: var(--surface-muted);
  color: var(--text);
}

.button-danger {
  background: var(--danger-fill);
}

.button-text {
  min-height: 44px;
  padding: 8px;
  background: none;
  color: var(--accent);
}

@media print {
  html {
    background: none;
  }

  .page {
    min-height: 0;
  }

  .button {
    display: none;
  }
}
