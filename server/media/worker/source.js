import { getTimeMs, MediaClock } from './mediaClock.js';
import {
  CLOCK_RATES_KHZ,
  parseVp8Descriptor,
  readSequenceNumber,
  readTimestamp,
  unwrapSequenceNumber,
} from './rtp.js';

const HISTORY_SIZE = 512;
const KEYFRAME_INTERVAL_MS = 1000;
// Decoding can start at any Opus packet.
const AUDIO_DESCRIPTOR = { isKeyframeStart: true, pictureId: 0, pictureIdOffset: 0 };

/** One published track. Its packet history serves the retransmissions of all its viewers. */
export class Source {
  /** The packets that have arrived since the last clearBatch() call. */
  batch = [];
  highestIndex = null;
  #history = Array(HISTORY_SIZE).fill(null);
  #lastKeyframe = null;
  #isKeyframeNeeded = false;
  #keyframeRequestTimeMs = -Infinity;
  #sendKeyframeRequest;

  constructor({ id, name, kind, userId }, sendKeyframeRequest) {
    this.id = id;
    this.name = name;
    this.kind = kind;
    this.userId = userId;
    this.clock = new MediaClock(CLOCK_RATES_KHZ[kind]);
    this.#sendKeyframeRequest = sendKeyframeRequest;
  }

  receivePacket(buffer) {
    const index = unwrapSequenceNumber(readSequenceNumber(buffer), this.highestIndex);
    this.highestIndex = Math.max(index, this.highestIndex ?? index);
    if (index <= this.highestIndex - HISTORY_SIZE || this.findPacket(index)) return;

    const descriptor = this.kind === 'video' ? parseVp8Descriptor(buffer) : AUDIO_DESCRIPTOR;
    const packet = { buffer, index, timestamp: readTimestamp(buffer), ...descriptor };
    this.#history[index & (HISTORY_SIZE - 1)] = packet;
    this.clock.observeTimestamp(packet.timestamp);
    if (packet.isKeyframeStart) {
      this.#lastKeyframe = { index, timeMs: getTimeMs() };
      this.#isKeyframeNeeded = false;
    }
    this.batch.push(packet);
    if (this.#isKeyframeNeeded) this.requestKeyframe();
  }

  clearBatch() {
    this.batch = [];
  }

  synchronizeClock(senderReport) {
    this.clock.synchronize(senderReport);
    if (this.#isKeyframeNeeded) this.requestKeyframe();
  }

  findPacket(index) {
    const packet = this.#history[index & (HISTORY_SIZE - 1)];
    return packet?.index === index ? packet : null;
  }

  /** Returns the first packet of a keyframe that is too recent for another to be requested. */
  findRecentKeyframe() {
    const keyframe = this.#lastKeyframe;
    const isRecent = keyframe && getTimeMs() - keyframe.timeMs < KEYFRAME_INTERVAL_MS;
    return isRecent ? this.findPacket(keyframe.index) : null;
  }

  /** Asks the publisher at most once per KEYFRAME_INTERVAL_MS, until a keyframe arrives. */
  requestKeyframe() {
    if (this.kind !== 'video') return;
    this.#isKeyframeNeeded = true;
    if (getTimeMs() - this.#keyframeRequestTimeMs < KEYFRAME_INTERVAL_MS) return;
    this.#keyframeRequestTimeMs = getTimeMs();
    this.#sendKeyframeRequest();
  }
}
