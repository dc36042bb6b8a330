import { createSocket } from 'node:dgram';
import { decodeBatch, encodeBatch } from './packetBatches.js';
import { Room } from './room.js';
import { createKeyframeRequest, isRtcp, parseRtcp } from './rtcp.js';
import { readSsrc } from './rtp.js';
import { Source } from './source.js';

const RELAY_ADDRESS = '127.0.0.1';
const RELAY_BUFFER_BYTES = 1024 * 1024;

/**
 * Delivers publishers' packets to the sources of each class, in this worker and in the others that
 * share the class. Workers exchange batches of plain RTP and RTCP over loopback, with a source's id
 * as SSRC.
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
    this.#socket.on('message', (message, { address, port }) => {
      const isFromWorker = address === RELAY_ADDRESS && this.#relayPorts.includes(port);
      if (isFromWorker) this.#deliverBatch(decodeBatch(message));
    });
    this.#socket.bind(0, RELAY_ADDRESS, () => onListening(this.#socket.address().port));
  }

  setRelayPorts(relayPorts) {
    this.#relayPorts = relayPorts;
  }

  addMember(sessionId, member) {
    if (!this.#rooms.has(sessionId)) this.#rooms.set(sessionId, this.#createRoom());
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
    const route = this.#routes.get(sourceId);
    route?.room.publishPacket(route.source, packet);
  }

  #createRoom() {
    const room = new Room((packets) => {
      this.#relayBatch(room.workerIndexes, packets);
      this.#deliverBatch(packets);
    });
    return room;
  }

  #createSource(description) {
    const { id, workerIndex } = description;
    return new Source(description, () => {
      if (workerIndex === this.#workerIndex) this.incomingStreams.get(id)?.requestKeyframe();
      else this.#relayBatch([workerIndex], [createKeyframeRequest(id)]);
    });
  }

  #replaceSources(room, sources) {
    for (const source of room.sources) this.#routes.delete(source.id);
    for (const source of sources) this.#routes.set(source.id, { room, source });
    room.setSources(sources);
  }

  #relayBatch(workerIndexes, packets) {
    const message = encodeBatch(packets);
    for (const workerIndex of workerIndexes) {
      const port = this.#relayPorts[workerIndex];
      if (port) this.#socket.send(message, port, RELAY_ADDRESS);
    }
  }

  /** All of `packets` belong to one class. */
  #deliverBatch(packets) {
    let room;
    for (const packet of packets) {
      if (isRtcp(packet)) {
        this.#deliverRtcp(packet);
        continue;
      }
      const route = this.#routes.get(readSsrc(packet));
      route?.source.receivePacket(packet);
      room ??= route?.room;
    }
    room?.sendBatch();
  }

  #deliverRtcp(packet) {
    for (const message of parseRtcp(packet)) {
      const source = this.#routes.get(message.ssrc)?.source;
      if (message.type === 'senderReport') source?.synchronizeClock(message);
      else source?.requestKeyframe();
    }
  }
}
