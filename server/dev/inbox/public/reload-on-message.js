/* global document, fetch, location, setInterval */
const POLL_INTERVAL_MS = 1_000;
const renderedCount = Number(document.body.dataset.messageCount);

async function reloadIfCountChanged() {
  // The request fails while the server restarts; the next poll repeats it.
  const response = await fetch('/messages/count').catch(() => undefined);
  if (response?.ok && (await response.json()) !== renderedCount) {
    location.replace('/');
  }
}

setInterval(reloadIfCountChanged, POLL_INTERVAL_MS);
