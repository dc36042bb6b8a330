/** A browser has no device name: the server derives one from its User-Agent header. */
export const deviceName = undefined;
