import { getTimeMs } from './mediaClock.js';
import { Viewer } from './viewer.js';

// Slightly longer than the interval between the teacher's audio packets.
const MAX_BATCH_DELAY_MS = 45;

/**
 * One class in one worker. Packets go out in batches, one viewer at a time, because most of the cost
 * of a send is loading that viewer's connection into the CPU's cache. Each of the teacher's audio
 * packets ends a batch, so batching adds no jitter to the teacher's voice.
 */
export class Room {
  sources = [];
  /** The other workers that have peers in this class. */
  workerIndexes = [];
  memberCount = 0;
  #viewers = new Set();
  #batchTimer = null;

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

  receivePacket(source, packet) {
    source.receivePacket(packet);
    if (source.name === 'teacher') setImmediate(() => this.#sendBatch());
    else this.#batchTimer ??= setTimeout(() => this.#sendBatch(), MAX_BATCH_DELAY_MS);
  }

  #sendBatch() {
    clearTimeout(this.#batchTimer);
    this.#batchTimer = null;
    if (this.sources.every((source) => source.batch.length === 0)) return;
    const timeMs = getTimeMs();
    for (const viewer of this.#viewers) viewer.sendBatch(timeMs);
    for (const source of this.sources) source.clearBatch();
  }
}
