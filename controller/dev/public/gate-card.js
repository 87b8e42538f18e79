import { sendRequest } from './requests.js';

const SWITCH_NAMES = ['isConnected', 'isAcknowledging'];

const STATUS_PILLS = {
  online: { text: 'Online', tone: 'success' },
  unpaired: { text: 'Not paired', tone: 'warning' },
  offline: { text: 'Offline', tone: 'danger' },
};

const DENIAL_TEXTS = {
  unknown: 'code not recognized',
  revoked: 'pass revoked',
  suspended: 'resident suspended',
  exhausted: 'pass used up',
  expired: 'code expired',
  not_started: 'pass not valid yet',
  outside_schedule: 'outside the pass’s hours',
};

function getPart(card, name) {
  return card.querySelector(`[data-part="${name}"]`);
}

function showMessage(element, { text, tone }) {
  element.textContent = text;
  element.dataset.tone = tone;
  element.hidden = false;
}

function getOutcomeMessage({ result, reason }) {
  switch (result) {
    case 'opened':
      return { text: 'Accepted. Gate opened.', tone: 'success' };
    case 'denied':
      return { text: `Denied: ${DENIAL_TEXTS[reason]}.`, tone: 'danger' };
    default:
      return {
        text: 'No answer from the server. The gate stayed closed.',
        tone: 'warning',
      };
  }
}

async function submitScan(card) {
  const button = getPart(card, 'scan-button');
  const output = getPart(card, 'scan-outcome');
  const text = getPart(card, 'scan-form').elements.text.value;

  button.disabled = true;
  output.hidden = true;
  const response = await sendRequest('POST', `/gates/${card.id}/scans`, {
    text,
  });
  button.disabled = false;
  if (response) showMessage(output, getOutcomeMessage(await response.json()));
}

export function createGateCard(gateId) {
  const template = document.querySelector('#gate-template');
  const card = template.content.firstElementChild.cloneNode(true);
  card.id = gateId;

  getPart(card, 'scan-form').addEventListener('submit', (event) => {
    event.preventDefault();
    submitScan(card);
  });
  getPart(card, 'manual-open').addEventListener('click', () =>
    sendRequest('POST', `/gates/${gateId}/manual-opens`),
  );
  for (const name of SWITCH_NAMES) {
    getPart(card, name).addEventListener('change', ({ target }) =>
      sendRequest('PATCH', `/gates/${gateId}`, { [name]: target.checked }),
    );
  }
  return card;
}

export function updateGateCard(card, gate) {
  const { state, pairingCode } = gate.status;
  card.classList.toggle('is-open', gate.isBarrierOpen);
  showMessage(getPart(card, 'status'), STATUS_PILLS[state]);
  getPart(card, 'name').textContent = gate.gateName ?? 'New controller';
  getPart(card, 'barrier').textContent = gate.isBarrierOpen
    ? 'Barrier up'
    : 'Barrier down';
  getPart(card, 'relay').textContent = gate.isRelayClosed
    ? 'Relay on'
    : 'Relay off';
  getPart(card, 'scan-form').hidden = gate.gateName === null;
  getPart(card, 'manual-open').hidden = gate.gateName === null;
  for (const name of SWITCH_NAMES) getPart(card, name).checked = gate[name];

  getPart(card, 'pairing').hidden = state !== 'unpaired';
  if (state === 'unpaired') {
    getPart(card, 'pairing-code').textContent = pairingCode;
    getPart(card, 'pairing-image').src = `/pairing-codes/${pairingCode}`;
  }
}
