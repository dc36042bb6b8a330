import { openConnection } from './connection.js';
import { NetworkPathMonitor } from './networkPathMonitor.js';
import { QualityController } from './qualityController.js';
import { readReceiverStatistics } from './receiverStatistics.js';
import { roomParameters } from './roomParameters.js';
import { publishRoomState, roomState, updateRoomState } from './roomState.js';
import { sendQuality } from './signalling.js';
import { setAudioTracks, setPictureTrack, waitForPictureFrame } from './stage.js';

const SAMPLE_INTERVAL_MS = 500;
const TEACHER_TIMEOUT_MS = 3000;

const qualityController = new QualityController();
let connection;
/** The state of the current peer connection. */
let peer;
let onStudentTracksChange;
let isSendingQuality = false;

function selectQuality() {
  return roomState.isPresenting ? 'audio' : qualityController.quality;
}

function setUp(peerConnection) {
  const addReceiver = (kind) =>
    peerConnection.addTransceiver(kind, { direction: 'recvonly' }).receiver;
  const teacherReceivers = [addReceiver('audio'), addReceiver('video')];
  const studentTracks = Array.from(
    { length: roomParameters.speakerCount },
    () => addReceiver('audio').track,
  );
  peer = {
    peerConnection,
    teacherReceivers,
    studentTracks,
    quality: selectQuality(),
    pathMonitor: new NetworkPathMonitor(),
  };
  return { quality: peer.quality };
}

async function showPictureWhenReady() {
  updateRoomState({ hasPicture: false });
  await waitForPictureFrame();
  updateRoomState({ hasPicture: true, isTeacherLive: true });
}

function playTracks() {
  const [audioReceiver, videoReceiver] = peer.teacherReceivers;
  peer.teacherPacketTimeMs = performance.now();
  setAudioTracks(audioReceiver.track, peer.studentTracks);
  setPictureTrack('remote', videoReceiver.track);
  publishRoomState();
  showPictureWhenReady();
  onStudentTracksChange?.();
}

/** A request that fails is repeated after the next sample. */
async function applyQuality() {
  const currentPeer = peer;
  const quality = selectQuality();
  if (roomState.quality === 'audio' && quality !== 'audio') showPictureWhenReady();
  updateRoomState({ quality });
  const isConnected = currentPeer.peerConnection.connectionState === 'connected';
  if (quality === currentPeer.quality || !isConnected || isSendingQuality) return;
  isSendingQuality = true;
  currentPeer.quality = await sendQuality(quality).then(
    () => quality,
    () => null,
  );
  isSendingQuality = false;
}

/** The teacher's page sends packets even when muted, so their absence means that it has gone. */
function updateTeacherPresence() {
  const latestTimestamps = peer.teacherReceivers
    .flatMap((receiver) => receiver.getSynchronizationSources())
    .map((source) => source.rtpTimestamp);
  if (latestTimestamps.some((timestamp) => !peer.latestTimestamps?.includes(timestamp))) {
    peer.teacherPacketTimeMs = performance.now();
    updateRoomState({ isTeacherLive: true });
  } else if (performance.now() - peer.teacherPacketTimeMs > TEACHER_TIMEOUT_MS) {
    updateRoomState({ isTeacherLive: roomState.isPresenting });
  }
  peer.latestTimestamps = latestTimestamps;
}

async function sampleConnection() {
  const { peerConnection, statistics: previous } = peer;
  if (peerConnection.connectionState !== 'connected') return;
  const statistics = await readReceiverStatistics(peerConnection);
  if (peerConnection !== peer.peerConnection) return;
  peer.statistics = statistics;
  peer.pathMonitor.addSample(statistics);
  if (peer.pathMonitor.isPathLost) {
    connection.reconnect();
    return;
  }
  updateTeacherPresence();
  const getIncrease = (name) => statistics.video[name] - (previous?.video[name] ?? 0);
  qualityController.addSample({
    timeMs: performance.now(),
    roundTripMs: statistics.roundTripMs,
    receivedCount: getIncrease('receivedCount'),
    lostCount: getIncrease('lostCount'),
    frameCount: getIncrease('frameCount'),
  });
  applyQuality();
}

export function startViewing() {
  connection = openConnection('viewer', {
    setUp,
    onAccepted: playTracks,
    onStateChange(state) {
      // The teacher is presumed to be there until TEACHER_TIMEOUT_MS passes without a packet.
      updateRoomState({ connection: state, isTeacherLive: state === 'connected' });
      applyQuality();
    },
    onRefused: ({ code, message }) =>
      updateRoomState({ connection: 'closed', refusal: { code, message }, isTeacherLive: false }),
  });
  setInterval(sampleConnection, SAMPLE_INTERVAL_MS);
}

export function setPreferredQuality(preferredQuality) {
  qualityController.setMaxQuality(preferredQuality === 'auto' ? 'full' : preferredQuality);
  updateRoomState({ preferredQuality });
  applyQuality();
}

export function getStudentTracks() {
  return peer.studentTracks;
}

export function listenToStudentTracks(listener) {
  onStudentTracksChange = listener;
}
