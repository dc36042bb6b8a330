/** A phone app's code is installed on the device, so only the web app needs to cache its shell. */
export function cacheAppShell() {}
