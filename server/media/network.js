import { createHmac } from 'node:crypto';
import { isIP } from 'node:net';
import { networkInterfaces } from 'node:os';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];
const WILDCARD_HOSTS = ['0.0.0.0', '::'];
// A TURN server checks the credential on each refresh, so it must outlast the longest class.
const TURN_CREDENTIAL_LIFETIME_SECONDS = 12 * 3600;

function listInterfaceAddresses() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.length > 0 ? addresses : ['127.0.0.1'];
}

/** Returns the address that workers bind (undefined for all) and those that clients are given. */
export function getMediaAddresses({ HOST, MEDIA_PUBLIC_IP }) {
  if (LOOPBACK_HOSTS.includes(MEDIA_PUBLIC_IP ?? HOST)) {
    return { bindAddress: '127.0.0.1', candidateAddresses: ['127.0.0.1'] };
  }
  if (MEDIA_PUBLIC_IP) return { candidateAddresses: [MEDIA_PUBLIC_IP] };
  if (isIP(HOST) && !WILDCARD_HOSTS.includes(HOST)) {
    return { bindAddress: HOST, candidateAddresses: [HOST] };
  }
  return { candidateAddresses: listInterfaceAddresses() };
}

/** True for a public server, behind a proxy, whose workers no other machine can reach. */
export function isMediaUnreachable({ HOST, MEDIA_PUBLIC_IP, PUBLIC_URL }) {
  const isPublic = !LOOPBACK_HOSTS.includes(new URL(PUBLIC_URL).hostname);
  return isPublic && LOOPBACK_HOSTS.includes(MEDIA_PUBLIC_IP ?? HOST);
}

/** RTCIceServer entries with a time-limited credential, as coturn's `use-auth-secret` expects. */
export function createIceServers({ settings, clock }, user) {
  if (!settings.TURN_URL) return [];
  const expirySeconds = Math.floor(clock.now() / 1000) + TURN_CREDENTIAL_LIFETIME_SECONDS;
  const username = `${expirySeconds}:${user.id}`;
  const credential = createHmac('sha1', settings.TURN_SECRET).update(username).digest('base64');
  return [{ urls: settings.TURN_URL.split(',').map((url) => url.trim()), username, credential }];
}
