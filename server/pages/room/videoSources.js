import { captureBoard } from './board/index.js';
import { describeDeviceProblem, openDevice } from './devices.js';
import { reportProblem } from './roomState.js';

const SCREEN_OPTIONS = {
  video: { width: { max: 1280 }, height: { max: 720 }, frameRate: { max: 15 } },
  selfBrowserSurface: 'exclude',
};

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
