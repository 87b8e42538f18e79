.page {
  max-width: 42rem;
}

.document-section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
}

.document-section > p {
  color: var(--text-secondary);
  line-height: 1.5;
}

.document-section .card {
  margin-top: 4px;
}

.document-section .row {
  align-items: start;
}
