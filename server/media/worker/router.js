import { createSocket } from 'node:dgram';
import { Room } from './room.js';
import { createKeyframeRequest, isRtcp, parseRtcp } from './rtcp.js';
import { readSsrc } from './rtp.js';
import { Source } from './source.js';

const RELAY_ADDRESS = '127.0.0.1';
const RELAY_BUFFER_BYTES = 1024 * 1024;

/**
 * Delivers publishers' packets to the sources of each class, in this worker and in the others that
 * share the class. Workers exchange plain RTP and RTCP over loopback, with a source's id as SSRC.
 */
export class Router {
  /** Maps the id of each source that is published to this worker to its IncomingStream. */
  incomingStreams = new Map();
  #rooms = new Map();
  #routes = new Map();
  #relayPorts = [];
  #socket = createSocket({ type: 'udp4', recvBufferSize: RELAY_BUFFER_BYTES });
  #workerIndex;

  constructor(workerIndex, onListening) {
    this.#workerIndex = workerIndex;
    this.#socket.on('message', (packet, { address, port }) => {
      if (address === RELAY_ADDRESS && this.#relayPorts.includes(port)) this.#deliverPacket(packet);
    });
    this.#socket.bind(0, RELAY_ADDRESS, () => onListening(this.#socket.address().port));
  }

  setRelayPorts(relayPorts) {
    this.#relayPorts = relayPorts;
  }

  addMember(sessionId, member) {
    if (!this.#rooms.has(sessionId)) this.#rooms.set(sessionId, new Room());
    this.#rooms.get(sessionId).addMember(member);
  }

  removeMember(sessionId, member) {
    const room = this.#rooms.get(sessionId);
    room.removeMember(member);
    if (room.memberCount > 0) return;
    this.#replaceSources(room, []);
    this.#rooms.delete(sessionId);
  }

  setRoutes({ sessionId, sources: descriptions, workerIndexes }) {
    const room = this.#rooms.get(sessionId);
    if (!room) return;
    room.workerIndexes = workerIndexes.filter((index) => index !== this.#workerIndex);
    const sources = descriptions.map(
      (description) => this.#routes.get(description.id)?.source ?? this.#createSource(description),
    );
    const isUnchanged =
      sources.length === room.sources.length &&
      sources.every((source) => room.sources.includes(source));
    if (!isUnchanged) this.#replaceSources(room, sources);
  }

  publishPacket(sourceId, packet) {
    const workerIndexes = this.#routes.get(sourceId)?.room.workerIndexes ?? [];
    if (workerIndexes.length > 0) {
      // The socket sends asynchronously, and viewers' streams rewrite the header in place.
      const copy = Buffer.from(packet);
      for (const workerIndex of workerIndexes) this.#relayPacket(workerIndex, copy);
    }
    this.#deliverPacket(packet);
  }

  #createSource(description) {
    const { id, workerIndex } = description;
    return new Source(description, () => {
      if (workerIndex === this.#workerIndex) this.incomingStreams.get(id)?.requestKeyframe();
      else this.#relayPacket(workerIndex, createKeyframeRequest(id));
    });
  }

  #replaceSources(room, sources) {
    for (const source of room.sources) this.#routes.delete(source.id);
    for (const source of sources) this.#routes.set(source.id, { room, source });
    room.setSources(sources);
  }

  #relayPacket(workerIndex, packet) {
    const port = this.#relayPorts[workerIndex];
    if (port) this.#socket.send(packet, port, RELAY_ADDRESS);
  }

  #deliverPacket(packet) {
    if (!isRtcp(packet)) {
      const route = this.#routes.get(readSsrc(packet));
      route?.room.receivePacket(route.source, packet);
      return;
    }
    for (const message of parseRtcp(packet)) {
      const source = this.#routes.get(message.ssrc)?.source;
      if (message.type === 'senderReport') source?.synchronizeClock(message);
      else source?.requestKeyframe();
    }
  }
}
