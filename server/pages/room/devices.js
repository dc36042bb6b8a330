const DEVICE_CONSTRAINTS = {
  camera: { width: 640, height: 360, frameRate: 24, facingMode: 'user' },
  microphone: { echoCancellation: true, noiseSuppression: true, channelCount: 1 },
};

const PROBLEMS_BY_ERROR_NAME = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

const getStorageKey = (device) => `frontbench.${device}Id`;

export function saveDeviceChoice(device, deviceId) {
  localStorage.setItem(getStorageKey(device), deviceId);
}

async function captureTrack(device, deviceId) {
  const { facingMode, ...constraints } = DEVICE_CONSTRAINTS[device];
  const selection = deviceId ? { deviceId: { exact: deviceId } } : { facingMode };
  const stream = await navigator.mediaDevices.getUserMedia({
    [device === 'camera' ? 'video' : 'audio']: { ...constraints, ...selection },
  });
  return stream.getTracks()[0];
}

/**
 * Opens the chosen 'camera' or 'microphone'.
 * Resolves to `{ track }`, or to `{ problem }` with 'denied', 'busy' or 'missing'.
 */
export async function openDevice(device) {
  const deviceId = localStorage.getItem(getStorageKey(device));
  try {
    return { track: await captureTrack(device, deviceId) };
  } catch (error) {
    const problem = PROBLEMS_BY_ERROR_NAME[error.name] ?? 'missing';
    if (problem !== 'missing' || !deviceId) return { problem };
    // The chosen device was unplugged.
    localStorage.removeItem(getStorageKey(device));
    return openDevice(device);
  }
}

export function describeDeviceProblem(device, problem) {
  if (problem === 'missing') return `No ${device} was found. Connect one and try again.`;
  if (problem === 'busy') return `Another app is using the ${device}. Close it and try again.`;
  const settingsName = window.ReactNativeWebView
    ? 'for Frontbench in your phone’s settings'
    : 'from the icon beside the address bar';
  return `The ${device} is blocked. Allow it ${settingsName}, then try again.`;
}
