import { describeDeviceProblem, openDevice, saveDeviceChoice } from './devices.js';

const DEVICE_KINDS = { microphone: 'audioinput', camera: 'videoinput' };
const DEVICES = Object.keys(DEVICE_KINDS);
const LEVEL_INTERVAL_MS = 80;

const audioContext = new AudioContext();
const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
const samples = new Float32Array(analyser.fftSize);
/** Maps each device to its latest openDevice() result. */
const results = {};

const getSelect = (device) => document.querySelector(`select[name="${device}"]`);

async function renderChoices(device) {
  const selectedId = results[device].track?.getSettings().deviceId;
  const options = ((await navigator.mediaDevices?.enumerateDevices()) ?? [])
    .filter(({ kind, label }) => kind === DEVICE_KINDS[device] && label)
    .map(({ label, deviceId }) => new Option(label, deviceId, false, deviceId === selectedId));
  getSelect(device).disabled = options.length === 0;
  getSelect(device).replaceChildren(
    ...(options.length > 0 ? options : [new Option('Unavailable')]),
  );
}

function renderPreview({ track }) {
  document.querySelector('video').srcObject = track ? new MediaStream([track]) : null;
  document.querySelector('.status').hidden = Boolean(track);
  document.querySelector('.status-title').textContent = 'No camera';
  document.querySelector('.status-detail').textContent = 'You can still teach on the board.';
}

function renderProblem() {
  const device = DEVICES.find((name) => results[name].problem);
  document.querySelector('.check-problem').hidden = !device;
  document.querySelector('.check-problem p').textContent =
    device && describeDeviceProblem(device, results[device].problem);
}

function connectLevelMeter({ track }) {
  document.querySelector('.check-level').hidden = !track;
  if (!track) return;
  audioContext.createMediaStreamSource(new MediaStream([track])).connect(analyser);
  audioContext.resume();
}

function renderLevel() {
  analyser.getFloatTimeDomainData(samples);
  document.querySelector('progress').value = Math.sqrt(Math.max(0, ...samples));
}

async function checkDevices() {
  for (const device of DEVICES) {
    // A phone cannot open a second camera while the first is in use.
    results[device]?.track?.stop();
    results[device] = await openDevice(device);
  }
  const { camera, microphone } = results;
  renderPreview(camera);
  connectLevelMeter(microphone);
  renderProblem();
  await Promise.all(DEVICES.map(renderChoices));
}

for (const device of DEVICES) {
  getSelect(device).addEventListener('change', ({ target }) => {
    saveDeviceChoice(device, target.value);
    checkDevices();
  });
}
document.querySelector('.check-problem button').addEventListener('click', checkDevices);
setInterval(renderLevel, LEVEL_INTERVAL_MS);
checkDevices();
