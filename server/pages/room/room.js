import { listenToHost, postToHost } from '../hostBridge.js';
import { roomParameters, startTicketRenewal, updateRoomParameters } from './roomParameters.js';
import { publishRoomState } from './roomState.js';
import { setSpeaking } from './speaker.js';
import { setPreferredQuality, startViewing } from './viewer.js';

const messageHandlers = {
  ticket: ({ roomUrl }) => updateRoomParameters(roomUrl),
  setQuality: ({ quality }) => setPreferredQuality(quality),
  setMicrophone: ({ isOn }) => setSpeaking(isOn),
};

/** Students do not download the presenter's modules. */
async function loadPresenter() {
  const presenter = await import('./presenter.js');
  Object.assign(messageHandlers, {
    present: () => presenter.startPresenting('takeover'),
    setMicrophone: ({ isOn }) => presenter.setMicrophone(isOn),
    setSource: ({ source }) => presenter.setSource(source),
    openDocument: presenter.openDocument,
    restoreDocument: presenter.restoreDocument,
  });
  // An admin who looks in on a class must not start broadcasting.
  if (roomParameters.role === 'teacher') presenter.startPresenting('join');
}

async function openRoom() {
  startViewing();
  startTicketRenewal();
  if (roomParameters.role !== 'student') await loadPresenter();
  listenToHost((message) => messageHandlers[message.type]?.(message));
  postToHost({ type: 'ready' });
  publishRoomState();
}

openRoom();
