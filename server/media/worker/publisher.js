import { IncomingStream } from './incomingStream.js';
import { getTimeMs } from './mediaClock.js';
import { createSenderReport, isRtcp, parseRtcp } from './rtcp.js';
import { readPayloadType, readSequenceNumber, writeSsrc } from './rtp.js';
import { UplinkLimiter } from './uplinkLimiter.js';

const FEEDBACK_INTERVAL_MS = 100;
// Frees the presenter's or speaker's position long before ICE would time out.
const IDLE_TIMEOUT_MS = 8000;

/** Receives the tracks of a presenter or a speaker, and passes their packets to the router. */
export class Publisher {
  #router;
  #onIdle;
  #uplinkLimiter;
  #streamsBySourceId = new Map();
  #lastPacketTimeMs = 0;
  /** This machine's time minus the publisher's. One value for all tracks keeps them in sync. */
  #clockOffsetMs = null;
  #feedbackTimer = null;

  constructor(tracks, sources, router, onIdle) {
    this.#router = router;
    this.#onIdle = onIdle;
    this.#uplinkLimiter = new UplinkLimiter(tracks.filter((track) => track.kind === 'video'));
    tracks.forEach((track, index) => {
      const sourceId = sources[index].id;
      const stream = new IncomingStream(track);
      this.#streamsBySourceId.set(sourceId, stream);
      router.incomingStreams.set(sourceId, stream);
      track.onPacket((packet) => this.#receivePacket(track, stream, sourceId, packet));
    });
  }

  start() {
    this.#lastPacketTimeMs = getTimeMs();
    this.#feedbackTimer ??= setInterval(() => {
      for (const stream of this.#streamsBySourceId.values()) stream.sendFeedback();
      this.#uplinkLimiter.sendFeedback();
      if (getTimeMs() - this.#lastPacketTimeMs > IDLE_TIMEOUT_MS) this.#onIdle();
    }, FEEDBACK_INTERVAL_MS);
  }

  stop() {
    clearInterval(this.#feedbackTimer);
    for (const sourceId of this.#streamsBySourceId.keys()) {
      this.#router.incomingStreams.delete(sourceId);
    }
  }

  #receivePacket(track, stream, sourceId, packet) {
    this.#lastPacketTimeMs = getTimeMs();
    if (isRtcp(packet)) {
      const report = parseRtcp(packet).find(
        ({ type, ssrc }) => type === 'senderReport' && ssrc === track.ssrc,
      );
      if (report) this.#publishSenderReport(stream, sourceId, report);
    } else if (readPayloadType(packet) === track.payloadType) {
      const gapSize = stream.recordPacket(readSequenceNumber(packet));
      if (track.kind === 'video') this.#uplinkLimiter.recordPacket(packet.length, gapSize);
      writeSsrc(packet, sourceId);
      this.#router.publishPacket(sourceId, packet);
    }
  }

  #publishSenderReport(stream, sourceId, { id, timeMs, timestamp }) {
    stream.recordSenderReport(id);
    this.#clockOffsetMs ??= getTimeMs() - timeMs;
    const report = createSenderReport(sourceId, {
      timeMs: timeMs + this.#clockOffsetMs,
      timestamp,
    });
    this.#router.publishPacket(sourceId, report);
  }
}
