import { captureBoard, captureScaledBoard } from './board/index.js';
import { describeDeviceProblem, openDevice } from './devices.js';
import { reportProblem } from './roomState.js';

const SCREEN_OPTIONS = {
  video: { width: { max: 1280 }, height: { max: 720 }, frameRate: { max: 15 } },
  selfBrowserSurface: 'exclude',
};
// From 640 × 480 pixels up, Chromium's recorder encodes on several threads. On a saturated CPU it
// then falls seconds behind, and stopping it discards the frames in its queue.
const RECORDING_SIZE = { width: 736, height: 414 };
const RECORDED_SCREEN_FRAME_RATE = 10;

async function captureCamera() {
  const { track, problem } = await openDevice('camera');
  if (problem) reportProblem(describeDeviceProblem('camera', problem));
  return track;
}

async function captureScreen() {
  try {
    const stream = await navigator.mediaDevices.getDisplayMedia(SCREEN_OPTIONS);
    return stream.getVideoTracks()[0];
  } catch (error) {
    // NotAllowedError is the teacher closing the picker.
    if (error.name !== 'NotAllowedError') reportProblem('The screen could not be shared.');
    return undefined;
  }
}

const captureFunctions = { camera: captureCamera, screen: captureScreen, board: captureBoard };

/** Resolves to the video track of `source`, or to undefined if it is not available. */
export async function captureVideoSource(source) {
  const track = await captureFunctions[source]();
  if (track) track.contentHint = source === 'camera' ? 'motion' : 'detail';
  return track;
}

/** Resolves to a copy of `source`'s `track` that is small enough to record in real time. */
export async function createRecordingTrack(source, track) {
  const recordingTrack = source === 'board' ? captureScaledBoard(RECORDING_SIZE) : track.clone();
  recordingTrack.contentHint = track.contentHint;
  if (source === 'screen') {
    const { width, height } = RECORDING_SIZE;
    // A browser that cannot scale the screen records it at full size.
    await recordingTrack
      .applyConstraints({
        width: { max: width },
        height: { max: height },
        frameRate: { max: RECORDED_SCREEN_FRAME_RATE },
      })
      .catch(() => {});
  }
  return recordingTrack;
}
