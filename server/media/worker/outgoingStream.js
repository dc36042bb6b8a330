import { getTimeMs } from './mediaClock.js';
import { createSenderReport, parseRtcp } from './rtcp.js';
import { RTP_HEADER_BYTES, unwrapSequenceNumber, writeHeader, writePictureId } from './rtp.js';

// Unlimited retransmissions would add to the congestion of a link that is already too slow.
const RETRANSMISSIONS_PER_PACKET = 0.3;
const MAX_RETRANSMISSION_BUDGET = 40;

/**
 * One track of one viewer. Sequence numbers, timestamps and picture ids are rewritten, so that the
 * viewer receives one continuous stream when the rendition or the publisher changes.
 */
export class OutgoingStream {
  #track;
  #source = null;
  /** The source that replaces #source at its next keyframe. */
  #pendingSource = null;
  #clock = null;
  #firstIndex = 0;
  #offsets = { index: 0, timestamp: 0, pictureId: 0 };
  #lastPacket = null;
  #packetCount = 0;
  #byteCount = 0;
  #retransmissionBudget = MAX_RETRANSMISSION_BUDGET;

  constructor(track) {
    this.#track = track;
    if (track.kind === 'video') track.onPacket((packet) => this.#handleFeedback(packet));
  }

  setSource(source) {
    if (source === (this.#pendingSource ?? this.#source)) return;
    if (!source) this.#source = null;
    this.#pendingSource = source === this.#source ? null : source;
    if (this.#pendingSource && !this.#findKeyframe(source)) source.requestKeyframe();
  }

  sendBatch() {
    if (this.#pendingSource) {
      const keyframe = this.#findKeyframe(this.#pendingSource);
      if (keyframe) {
        this.#switchSource(keyframe);
        return;
      }
      this.#pendingSource.requestKeyframe();
    }
    if (!this.#source) return;
    for (const packet of this.#source.batch) this.#forwardPacket(packet);
  }

  /** Sender reports tie each stream to a common clock, which the viewer needs for lip sync. */
  sendReport() {
    if (!this.#source?.clock.isSynchronized) return;
    const timeMs = getTimeMs();
    const report = createSenderReport(this.#track.ssrc, {
      timeMs,
      timestamp: this.#clock.getTimestampAt(timeMs) + this.#offsets.timestamp,
      packetCount: this.#packetCount,
      byteCount: this.#byteCount,
    });
    this.#track.send(report);
  }

  /** Only a new stream can start in the past, because timestamps must not go backwards. */
  #findKeyframe(source) {
    if (!this.#lastPacket) return source.findRecentKeyframe();
    return source.batch.find((packet) => packet.isKeyframeStart);
  }

  #switchSource(keyframe) {
    const source = this.#pendingSource;
    this.#source = source;
    this.#pendingSource = null;
    this.#offsets = this.#calculateOffsets(source.clock, keyframe);
    this.#clock = source.clock;
    this.#firstIndex = keyframe.index;
    this.#lastPacket = keyframe;
    for (let index = keyframe.index; index <= source.highestIndex; index++) {
      const packet = source.findPacket(index);
      if (packet) this.#forwardPacket(packet);
    }
  }

  #calculateOffsets(nextClock, keyframe) {
    const lastPacket = this.#lastPacket;
    if (!lastPacket) return { index: 1 - keyframe.index, timestamp: 0, pictureId: 0 };

    const timeMs = getTimeMs();
    const clockDifference = this.#clock.getTimestampAt(timeMs) - nextClock.getTimestampAt(timeMs);
    const elapsedTicks = (keyframe.timestamp + clockDifference - lastPacket.timestamp) | 0;
    const nextTimestamp =
      lastPacket.timestamp + this.#offsets.timestamp + Math.max(1, elapsedTicks);
    return {
      index: lastPacket.index + this.#offsets.index + 1 - keyframe.index,
      timestamp: (nextTimestamp - keyframe.timestamp) | 0,
      pictureId: (lastPacket.pictureId + this.#offsets.pictureId + 1 - keyframe.pictureId) & 0x7fff,
    };
  }

  #forwardPacket(packet) {
    if (packet.index < this.#firstIndex) return;
    if (packet.index > this.#lastPacket.index) this.#lastPacket = packet;
    this.#retransmissionBudget += RETRANSMISSIONS_PER_PACKET;
    this.#sendPacket(packet);
  }

  /** All streams rewrite the same buffer, which is safe because `send` copies it. */
  #sendPacket({ buffer, index, timestamp, pictureId, pictureIdOffset }) {
    const { payloadType, ssrc } = this.#track;
    const offsets = this.#offsets;
    writeHeader(buffer, payloadType, index + offsets.index, timestamp + offsets.timestamp, ssrc);
    if (pictureIdOffset) writePictureId(buffer, pictureIdOffset, pictureId + offsets.pictureId);
    this.#track.send(buffer);
    this.#packetCount++;
    this.#byteCount += buffer.length - RTP_HEADER_BYTES;
  }

  #handleFeedback(compoundPacket) {
    if (!this.#source) return;
    for (const message of parseRtcp(compoundPacket)) {
      if (message.ssrc !== this.#track.ssrc) continue;
      if (message.type === 'nack') this.#retransmitPackets(message.sequenceNumbers);
      if (message.type === 'keyframeRequest')
        (this.#pendingSource ?? this.#source).requestKeyframe();
    }
  }

  #retransmitPackets(sequenceNumbers) {
    this.#retransmissionBudget = Math.min(this.#retransmissionBudget, MAX_RETRANSMISSION_BUDGET);
    for (const sequenceNumber of sequenceNumbers) {
      if (this.#retransmissionBudget < 1) return;
      const sourceSequenceNumber = (sequenceNumber - this.#offsets.index) & 0xffff;
      const index = unwrapSequenceNumber(sourceSequenceNumber, this.#lastPacket.index);
      const packet = index >= this.#firstIndex && this.#source.findPacket(index);
      if (!packet) continue;
      this.#retransmissionBudget--;
      this.#sendPacket(packet);
    }
  }
}
