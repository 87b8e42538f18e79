.inbox {
  max-width: 80rem;
  margin: 0 auto;
  padding: 28px 20px;
}

.inbox-header {
  display: flex;
  align-items: center;
  gap: 16px;
  margin-bottom: 28px;
}

.inbox-columns {
  display: grid;
  align-items: start;
  gap: 24px;
}

@media (min-width: 60rem) {
  .inbox-columns {
    grid-template-columns: 3fr 5fr 3fr;
  }
}

section {
  display: grid;
  gap: 8px;
}

.card + .label {
  margin-top: 16px;
}

.message-list {
  max-height: 36rem;
  overflow-y: auto;
}

.message {
  display: grid;
  gap: 2px;
  padding: 14px 16px;
  color: inherit;
  font-weight: 400;
  text-decoration: none;
  outline-offset: -2px;
}

.message + .message {
  border-top: 1px solid var(--border);
}

.message[aria-current='true'] {
  background: var(--accent-tint);
}

.empty {
  display: grid;
  gap: 4px;
  padding: 40px 24px;
  color: var(--text-secondary);
  text-align: center;
}

.message-placeholder {
  align-content: center;
}

iframe,
.message-placeholder {
  width: 100%;
  height: 36rem;
}

summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 14px 16px;
  font-weight: 600;
  cursor: pointer;
}

summary::after {
  content: '';
  width: 8px;
  height: 8px;
  margin-right: 4px;
  border: solid var(--text-secondary);
  border-width: 0 2px 2px 0;
  transform: translateY(-2px) rotate(45deg);
}

[open] > summary::after {
  transform: translateY(2px) rotate(-135deg);
}

pre {
  padding: 0 16px 16px;
  font-size: 0.875rem;
  white-space: pre-wrap;
}
