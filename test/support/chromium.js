import which from 'which';

export const PHONE_VIEWPORT = { width: 360, height: 760 };
export const LAPTOP_VIEWPORT = { width: 1280, height: 800 };

function findChromium() {
  const candidates = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates
    .map((candidate) => candidate && which.sync(candidate, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found: put it on PATH or set CHROMIUM_PATH.');
  return executablePath;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--allow-loopback-in-peer-connection',
  ],
};
