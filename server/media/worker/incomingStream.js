import { getTimeMs } from './mediaClock.js';
import { createKeyframeRequest, createNack, createReceiverReport } from './rtcp.js';
import { unwrapSequenceNumber } from './rtp.js';

const REPORT_INTERVAL_MS = 500;
const MAX_NACK_ATTEMPTS = 6;
const MAX_MISSING_PACKETS = 200;
// Opus adds forward error correction only when its receiver reports loss. The packets are lost on
// the viewers' links, which the publisher cannot see, so this much is always reported.
const MIN_AUDIO_LOSS_RATIO = 0.1;

/** Tracks the losses of one published track, and sends its publisher reports and NACKs. */
export class IncomingStream {
  #track;
  #highestIndex = null;
  #lostCount = 0;
  /** Maps the index of each missing packet to the number of NACKs sent for it. */
  #nackCounts = new Map();
  #lastSenderReport = null;
  #lastReceiverReport = null;

  constructor(track) {
    this.#track = track;
  }

  /** Returns the number of packets that were lost just before this one. */
  recordPacket(sequenceNumber) {
    const index = unwrapSequenceNumber(sequenceNumber, this.#highestIndex);
    this.#highestIndex ??= index;
    this.#lastReceiverReport ??= { timeMs: getTimeMs(), highestIndex: index, lostCount: 0 };
    this.#nackCounts.delete(index);
    if (index <= this.#highestIndex) return 0;

    const gapSize = index - this.#highestIndex - 1;
    this.#highestIndex = index;
    this.#lostCount += gapSize;
    const canRecover = this.#nackCounts.size + gapSize <= MAX_MISSING_PACKETS;
    if (this.#track.kind === 'video' && gapSize > 0 && canRecover) {
      this.#sendNack(Array.from({ length: gapSize }, (_, offset) => index - gapSize + offset));
    }
    return gapSize;
  }

  recordSenderReport(id) {
    this.#lastSenderReport = { id, timeMs: getTimeMs() };
  }

  requestKeyframe() {
    this.#track.send(createKeyframeRequest(this.#track.ssrc));
  }

  sendFeedback() {
    if (this.#highestIndex === null) return;
    if (this.#nackCounts.size > 0) this.#sendNack([...this.#nackCounts.keys()]);
    if (getTimeMs() - this.#lastReceiverReport.timeMs >= REPORT_INTERVAL_MS) this.#sendReport();
  }

  #sendNack(indexes) {
    this.#track.send(createNack(this.#track.ssrc, indexes));
    for (const index of indexes) {
      const nackCount = (this.#nackCounts.get(index) ?? 0) + 1;
      if (nackCount < MAX_NACK_ATTEMPTS) this.#nackCounts.set(index, nackCount);
      else this.#nackCounts.delete(index);
    }
  }

  /** The publisher sets its bit rate from the loss and the round-trip time in these reports. */
  #sendReport() {
    const timeMs = getTimeMs();
    const totals = { highestIndex: this.#highestIndex, lostCount: this.#lostCount };
    const expectedCount = totals.highestIndex - this.#lastReceiverReport.highestIndex;
    const lossRatio =
      (totals.lostCount - this.#lastReceiverReport.lostCount) / (expectedCount || 1);
    const report = createReceiverReport(this.#track.ssrc, {
      ...totals,
      lossRatio: Math.max(lossRatio, this.#track.kind === 'audio' ? MIN_AUDIO_LOSS_RATIO : 0),
      senderReportId: this.#lastSenderReport?.id ?? 0,
      senderReportAgeMs: timeMs - (this.#lastSenderReport?.timeMs ?? timeMs),
    });
    this.#track.send(report);
    this.#lastReceiverReport = { timeMs, ...totals };
  }
}
