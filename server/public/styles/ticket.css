.ticket {
  container-type: inline-size;
  overflow: clip;
  overflow-clip-margin: 1px;
  border-radius: 24px;
  break-inside: avoid;
  print-color-adjust: exact;
}

.ticket-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  padding: 16px;
  border-radius: 23px 23px 0 0;
}

.ticket-header .label {
  flex-basis: 100%;
  color: inherit;
}

.ticket-header h2 {
  color: var(--text);
}

.pill {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  padding: 4px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
}

.pill::before {
  content: '';
  border: 3px solid;
  border-radius: 50%;
}

.ticket-header.tone-neutral .pill {
  background: var(--surface);
}

/* The SVG includes its own white background and 4-module quiet zone. */
.ticket-code {
  width: min(264px, 100% - 32px);
  margin: 14px auto;
  overflow: hidden;
  border-radius: 16px;
  forced-color-adjust: none;
}

.ticket-code svg {
  display: block;
}

.ticket-placeholder {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 44px 24px;
  text-align: center;
}

.ticket-details {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 12px 8px;
  padding: 16px;
  border-top: 2px dashed var(--border);
}

/* The notches at the ends of the perforation. */
.ticket-details::before,
.ticket-details::after {
  content: '';
  position: absolute;
  top: -13px;
  width: 24px;
  height: 24px;
  border: 1px solid var(--border);
  border-radius: 50%;
  background: var(--background);
}

.ticket-details::before {
  left: -13px;
}

.ticket-details::after {
  right: -13px;
}

.ticket-details dd {
  margin-top: 2px;
  font-size: 0.875rem;
  font-weight: 600;
}

.ticket-details dd + dd {
  margin-top: 0;
  font-weight: 400;
}

.ticket-schedule {
  flex-basis: 100%;
}

/* Matches at large text sizes, since the limit is in rem. */
@container (max-width: 15rem) {
  .ticket-details {
    flex-direction: column;
  }
}

@media screen {
  .print-only {
    display: none;
  }
}

/* A printout is read later, so it omits the current status. */
@media print {
  :root {
    --background: #ffffff;
  }

  .screen-only,
  .tone-accent .pill {
    display: none;
  }
}
