import { listenToHost, postToHost } from '../hostBridge.js';
import { createUploader } from './uploader.js';
import { createVoiceMixer } from './voiceMixer.js';

// Unlike H.264, VP8 segments of different frame sizes can be joined without re-encoding.
const MIME_TYPE = 'video/webm;codecs=vp8,opus';
const CHUNK_DURATION_MS = 2000;
const RECORDER_OPTIONS = {
  mimeType: MIME_TYPE,
  videoBitsPerSecond: 600_000,
  audioBitsPerSecond: 32_000,
  // A player can seek only to a key frame.
  videoKeyFrameIntervalDuration: 4000,
};

/**
 * Records the tracks that the room page supplies, one segment per video track.
 * From the host: `recorder:start { uploadPath, ticket }` and `recorder:stop`.
 * To the host: `recorder:ready` and `recorder:state { isSupported, isRecording, pendingCount }`.
 */
export function createRecorder() {
  const isSupported = Boolean(window.MediaRecorder?.isTypeSupported(MIME_TYPE));
  const mixer = createVoiceMixer();
  const uploader = createUploader(reportState);
  // A stopped MediaRecorder stays here until its last chunk is saved.
  const activeRecorders = new Set();
  let uploadTarget = null;
  let videoTrack = null;

  function reportState() {
    postToHost({
      type: 'recorder:state',
      isSupported,
      isRecording: activeRecorders.size > 0,
      pendingCount: uploader.getPendingCount(),
    });
  }

  function startSegment({ uploadPath, ticket }) {
    const segmentPath = `${uploadPath}/${crypto.randomUUID()}`;
    const recorder = new MediaRecorder(
      new MediaStream([videoTrack, mixer.track]),
      RECORDER_OPTIONS,
    );
    let chunkIndex = 0;
    let lastSave;
    recorder.ondataavailable = ({ data: blob }) => {
      if (blob.size === 0) return;
      const path = `${segmentPath}/${chunkIndex++}`;
      lastSave = uploader.uploadChunk({ path, ticket, capturedAt: Date.now(), blob });
    };
    recorder.onstop = async () => {
      await lastSave;
      activeRecorders.delete(recorder);
      reportState();
    };
    recorder.start(CHUNK_DURATION_MS);
    activeRecorders.add(recorder);
  }

  function restartSegment() {
    for (const recorder of activeRecorders) recorder.stop();
    if (isSupported && uploadTarget && videoTrack?.readyState === 'live') {
      startSegment(uploadTarget);
    }
    reportState();
  }

  listenToHost((message) => {
    const isStart = message.type === 'recorder:start' && !uploadTarget;
    if (!isStart && message.type !== 'recorder:stop') return;
    uploadTarget = isStart ? message : null;
    restartSegment();
  });
  postToHost({ type: 'recorder:ready' });

  return {
    setAudioTracks: mixer.setTracks,
    setVideoTrack(track) {
      if (track === videoTrack) return;
      videoTrack = track;
      restartSegment();
    },
  };
}
