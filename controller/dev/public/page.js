import { createGateCard, updateGateCard } from './gate-card.js';
import { hidePageError, sendRequest, showPageError } from './requests.js';

const gateList = document.querySelector('#gates');
const addButton = document.querySelector('#add-controller');

// Cards are updated in place, which keeps typed text and running transitions.
function renderState({ serverUrl, gates }) {
  document.querySelector('#server-url').textContent = serverUrl;
  document.querySelector('#waiting').hidden = gates.length > 0;
  addButton.disabled = gates.length === 0;

  for (const card of [...gateList.children]) {
    if (!gates.some((gate) => gate.id === card.id)) card.remove();
  }
  for (const gate of gates) {
    const card =
      document.getElementById(gate.id) ??
      gateList.appendChild(createGateCard(gate.id));
    updateGateCard(card, gate);
  }
}

addButton.addEventListener('click', () => sendRequest('POST', '/gates'));

const stateStream = new EventSource('/state');
stateStream.addEventListener('open', hidePageError);
stateStream.addEventListener('message', (event) =>
  renderState(JSON.parse(event.data)),
);
stateStream.addEventListener('error', () =>
  showPageError('The simulator has stopped. Start it with npm run dev.'),
);
