import { postToHost } from '../hostBridge.js';
import { renderStage } from './stage.js';

export const roomState = {
  connection: 'connecting',
  /** The server's refusal, as `{ code, message }`, while `connection` is 'closed'. */
  refusal: null,
  isPresenting: false,
  isUplinkDown: false,
  isTeacherLive: false,
  hasPicture: false,
  source: null,
  canShareScreen: Boolean(navigator.mediaDevices?.getDisplayMedia),
  hasDocument: false,
  microphone: 'off',
  quality: 'full',
  preferredQuality: 'auto',
};

export function publishRoomState() {
  renderStage(roomState);
  postToHost({ type: 'state', ...roomState });
}

export function updateRoomState(changes) {
  if (Object.entries(changes).every(([name, value]) => roomState[name] === value)) return;
  Object.assign(roomState, changes);
  publishRoomState();
}

export function reportProblem(message) {
  postToHost({ type: 'problem', message });
}
