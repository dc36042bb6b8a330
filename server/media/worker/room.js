import { getTimeMs } from './mediaClock.js';
import { PacketBatcher } from './packetBatches.js';
import { Viewer } from './viewer.js';

/** One class in one worker. `onBatch` receives the packets that are published to it, in batches. */
export class Room {
  sources = [];
  /** The other workers that have peers in this class. */
  workerIndexes = [];
  memberCount = 0;
  #viewers = new Set();
  #batcher;

  constructor(onBatch) {
    this.#batcher = new PacketBatcher(onBatch);
  }

  addMember(member) {
    this.memberCount++;
    if (!(member instanceof Viewer)) return;
    this.#viewers.add(member);
    member.setSources(this.sources);
  }

  removeMember(member) {
    this.memberCount--;
    this.#viewers.delete(member);
  }

  setSources(sources) {
    this.sources = sources;
    for (const viewer of this.#viewers) viewer.setSources(sources);
  }

  /** Each of the teacher's audio packets ends a batch, so batching adds no jitter to that voice. */
  publishPacket(source, packet) {
    this.#batcher.addPacket(packet);
    if (source.name === 'teacher') this.#batcher.flush();
  }

  /** Sends each viewer the packets that the sources have received since the previous call. */
  sendBatch() {
    const timeMs = getTimeMs();
    for (const viewer of this.#viewers) viewer.sendBatch(timeMs);
    for (const source of this.sources) source.clearBatch();
  }
}
