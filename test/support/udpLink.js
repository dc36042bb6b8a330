import { createSocket } from 'node:dgram';
import { once } from 'node:events';

const LOOPBACK_ADDRESS = '127.0.0.1';
const IP_AND_UDP_HEADER_BYTES = 28;
const MAX_QUEUE_DELAY_MS = 200;
const CANDIDATE_PORT_PATTERN = /(?<= 127\.0\.0\.1 )\d+(?= typ host)/;

async function bindSocket(onMessage) {
  const socket = createSocket('udp4', onMessage).bind(0, LOOPBACK_ADDRESS);
  await once(socket, 'listening');
  return socket;
}

/** Returns a function that passes a packet through one direction of a link with `conditions`. */
function createChannel(conditions) {
  let idleTimeMs = 0;
  return (packet, deliver) => {
    if (Math.random() < conditions.lossRatio) return;
    const transmissionMs =
      ((packet.length + IP_AND_UDP_HEADER_BYTES) * 8) / conditions.kbitPerSecond;
    const delayMs = Math.max(idleTimeMs - performance.now(), 0) + transmissionMs;
    if (delayMs > MAX_QUEUE_DELAY_MS) return;
    idleTimeMs = performance.now() + delayMs;
    const arrivalDelayMs = delayMs + conditions.latencyMs;
    if (arrivalDelayMs > 0) setTimeout(deliver, arrivalDelayMs);
    else deliver();
  };
}

/**
 * Routes the media of a Playwright browser `context` through UDP relays on loopback. The returned
 * `conditions` apply to both directions and can be changed at any time.
 */
export async function attachUdpLink(context, initialConditions) {
  const conditions = { lossRatio: 0, kbitPerSecond: Infinity, latencyMs: 0, ...initialConditions };
  const [sendUpstream, sendDownstream] = [createChannel(conditions), createChannel(conditions)];
  const relays = new Set();

  async function startRelay(serverPort) {
    const relay = {};
    const send = (socketName, packet, ...destination) =>
      relays.has(relay) && relay[socketName].send(packet, ...destination);
    relay.bindServerSocket = () =>
      bindSocket((packet) =>
        sendDownstream(packet, () => send('clientSocket', packet, ...relay.clientDestination)),
      );
    relay.serverSocket = await relay.bindServerSocket();
    relay.clientSocket = await bindSocket((packet, { port, address }) => {
      // Chromium also calls from the machine's other interfaces.
      if (address !== LOOPBACK_ADDRESS) return;
      relay.clientDestination = [port, address];
      sendUpstream(packet, () => send('serverSocket', packet, serverPort, LOOPBACK_ADDRESS));
    });
    relays.add(relay);
    return relay.clientSocket.address().port;
  }

  /** Drops all packets of the current connections for good, as a move to another network does. */
  function changeNetwork() {
    for (const { clientSocket, serverSocket } of relays) {
      clientSocket.close();
      serverSocket.close();
    }
    relays.clear();
  }

  /** Changes the port that the server sees, unknown to the device, as a carrier's NAT can. */
  async function rebindNat() {
    for (const relay of relays) {
      const previousSocket = relay.serverSocket;
      relay.serverSocket = await relay.bindServerSocket();
      previousSocket.close();
    }
  }

  await context.route(/\/media\/\w+\?/, async (route) => {
    const response = await route.fetch();
    const answer = await response.text();
    const serverPort = answer.match(CANDIDATE_PORT_PATTERN)?.[0];
    const relayPort = serverPort && (await startRelay(Number(serverPort)));
    await route.fulfill({ response, body: answer.replace(CANDIDATE_PORT_PATTERN, relayPort) });
  });
  context.on('close', changeNetwork);

  return { conditions, changeNetwork, rebindNat };
}
