import { openConnection } from './connection.js';
import { describeDeviceProblem, openDevice } from './devices.js';
import { reportProblem, updateRoomState } from './roomState.js';

/** Aborting it releases the student's microphone. It is null while the student is not speaking. */
let speechController = null;

function stopSpeaking(microphone) {
  speechController?.abort();
  speechController = null;
  updateRoomState({ microphone });
}

async function startSpeaking() {
  speechController = new AbortController();
  const { signal } = speechController;
  const { track, problem } = await openDevice('microphone');
  // The teacher can mute the student while the permission prompt is open.
  if (signal.aborted) {
    track?.stop();
    return;
  }
  if (problem) {
    reportProblem(describeDeviceProblem('microphone', problem));
    stopSpeaking(problem);
    return;
  }

  const connection = openConnection('speaker', {
    setUp(peerConnection) {
      peerConnection.addTransceiver(track, { direction: 'sendonly' });
    },
    onStateChange: (state) => updateRoomState({ microphone: state === 'connected' ? 'on' : 'off' }),
    onRefused: () => stopSpeaking('off'),
  });
  track.addEventListener('ended', () => stopSpeaking('missing'));
  signal.addEventListener('abort', () => {
    connection.close();
    track.stop();
  });
}

export function setSpeaking(isSpeaking) {
  if (!isSpeaking) stopSpeaking('off');
  else if (!speechController) startSpeaking();
}
