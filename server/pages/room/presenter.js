import { postToHost } from '../hostBridge.js';
import { createRecorder } from '../recorder/index.js';
import { setBoardDocument } from './board/index.js';
import { readValue, writeValue } from './classStorage.js';
import { openConnection } from './connection.js';
import { describeDeviceProblem, openDevice } from './devices.js';
import { addRenditionSenders, sendTracks } from './renditions.js';
import { publishRoomState, reportProblem, roomState, updateRoomState } from './roomState.js';
import { setPictureTrack } from './stage.js';
import { captureVideoSource, createRecordingTrack } from './videoSources.js';
import { getStudentTracks, listenToStudentTracks } from './viewer.js';

const recorder = createRecorder();
/** The intent of the latest startPresenting() call, or null while there is no connection. */
let requestedIntent = null;
let senders = null;
let microphoneTrack = null;
let isMicrophoneOn = true;
/** One track per rendition: with a shared track, one encoder's downscaling would affect both. */
let videoTracks = [];
let recordingTrack = null;
let lastOperation = Promise.resolve();

/** Serialises changes of tracks, each of which waits for a device or a sender. */
function enqueueOperation(operation) {
  lastOperation = lastOperation.then(operation).catch(reportError);
}

function distributeTracks() {
  const audioTracks = roomState.isPresenting ? [microphoneTrack, ...getStudentTracks()] : [];
  recorder.setAudioTracks(audioTracks.filter(Boolean));
  recorder.setVideoTrack(recordingTrack);
  // Fails only on a closed peer connection, whose replacement gets the tracks once it is accepted.
  sendTracks(senders, microphoneTrack, videoTracks).catch(() => {});
}

async function updateMicrophone() {
  if (!roomState.isPresenting) return;
  if (microphoneTrack?.readyState !== 'live') {
    const { track, problem } = await openDevice('microphone');
    if (problem) {
      reportProblem(describeDeviceProblem('microphone', problem));
      updateRoomState({ microphone: problem });
      return;
    }
    microphoneTrack = track;
    // An unplugged headset is replaced by the built-in microphone.
    track.addEventListener('ended', () => enqueueOperation(updateMicrophone));
    distributeTracks();
  }
  microphoneTrack.enabled = isMicrophoneOn;
  updateRoomState({ microphone: isMicrophoneOn ? 'on' : 'off' });
}

async function switchSource(source) {
  const hasLiveVideo = videoTracks[0]?.readyState === 'live';
  const isCurrent = hasLiveVideo && source === roomState.source && source !== 'screen';
  if (!roomState.isPresenting || isCurrent) return;
  const track = await captureVideoSource(source);
  if (!track) {
    if (!hasLiveVideo) await switchSource('board');
    return;
  }

  track.addEventListener('ended', () => enqueueOperation(restoreSource));
  const previousTracks = [recordingTrack, ...videoTracks];
  recordingTrack = await createRecordingTrack(source, track);
  videoTracks = [track, track.clone()];
  if (source !== 'screen') writeValue('source', source);
  distributeTracks();
  for (const previousTrack of previousTracks) previousTrack?.stop();
  setPictureTrack('local', track);
  roomState.source = source;
  publishRoomState();
}

/** A teacher who had left the camera for the board is not put back on camera by a reload. */
function restoreSource() {
  return switchSource(readValue('source', 'camera'));
}

/** Devices open only after the server has accepted this page as the presenter. */
async function startCapture() {
  if (roomState.isPresenting) return;
  updateRoomState({ isPresenting: true });
  const fileId = readValue('documentFileId', null);
  if (fileId && !roomState.hasDocument) postToHost({ type: 'documentNeeded', fileId });
  await updateMicrophone();
  await restoreSource();
}

function stopCapture() {
  const tracks = [microphoneTrack, recordingTrack, ...videoTracks];
  microphoneTrack = null;
  recordingTrack = null;
  videoTracks = [];
  updateRoomState({ isPresenting: false, source: null, microphone: 'off' });
  distributeTracks();
  for (const track of tracks) track?.stop();
}

/** `intent` is 'takeover' to replace another device's presenter, or 'join' to yield to it. */
export function startPresenting(intent) {
  const isConnecting = requestedIntent !== null;
  requestedIntent = intent;
  if (isConnecting) return;
  listenToStudentTracks(distributeTracks);
  openConnection('presenter', {
    intent,
    setUp(peerConnection) {
      senders = addRenditionSenders(peerConnection);
    },
    onAccepted() {
      distributeTracks();
      enqueueOperation(startCapture);
    },
    onStateChange: (state) => updateRoomState({ isUplinkDown: state === 'reconnecting' }),
    onRefused() {
      const isTakeoverPending = !roomState.isPresenting && requestedIntent !== intent;
      requestedIntent = null;
      enqueueOperation(stopCapture);
      if (isTakeoverPending) startPresenting('takeover');
    },
  });
}

export function setMicrophone(isOn) {
  isMicrophoneOn = isOn;
  // Muting does not wait in the queue, where an open screen picker could delay it.
  if (microphoneTrack) microphoneTrack.enabled = isOn;
  enqueueOperation(updateMicrophone);
}

export function setSource(source) {
  enqueueOperation(() => switchSource(source));
}

/** Resolves to false if the PDF at `url` could not be loaded. */
async function loadDocument(url) {
  try {
    await setBoardDocument(url);
  } catch {
    reportProblem('This PDF could not be opened. Try again, or choose another.');
    return false;
  }
  updateRoomState({ hasDocument: Boolean(url) });
  return true;
}

/** `url` is a short-lived link to the file `fileId`. Both are null for the blank board. */
export async function openDocument({ url, fileId }) {
  if (!(await loadDocument(url))) return;
  writeValue('documentFileId', fileId);
  setSource('board');
}

/** Handles the reply to 'documentNeeded', unless the teacher has since chosen another document. */
export function restoreDocument({ url, fileId }) {
  if (fileId === readValue('documentFileId', null)) loadDocument(url);
}
