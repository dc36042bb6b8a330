import { OutgoingStream } from './outgoingStream.js';

const REPORT_INTERVAL_MS = 2000;

/** Chooses which of a class's sources each track of one viewer carries. */
export class Viewer {
  #outputs;
  #userId;
  #quality;
  #sources = [];
  #reportTimer = null;

  constructor(tracks, userId, quality) {
    this.#outputs = tracks.map((track) => ({ track, stream: new OutgoingStream(track) }));
    this.#userId = userId;
    this.#quality = quality;
  }

  start() {
    this.#reportTimer ??= setInterval(() => {
      for (const { stream } of this.#outputs) stream.sendReport();
    }, REPORT_INTERVAL_MS);
    this.#updateSubscriptions();
  }

  setSources(sources) {
    this.#sources = sources;
    this.#updateSubscriptions();
  }

  setQuality(quality) {
    if (this.#quality === 'full' && quality === 'small') {
      // The link may be congested, so the full rendition does not wait for the small one's keyframe.
      this.#outputs.find(({ track }) => track.kind === 'video')?.stream.setSource(null);
    }
    this.#quality = quality;
    this.#updateSubscriptions();
  }

  stop() {
    this.setSources([]);
    clearInterval(this.#reportTimer);
  }

  #findSource({ name, kind }) {
    if (kind === 'video') return this.#sources.find((source) => source.name === this.#quality);
    // Users do not hear themselves, on any of their devices.
    return this.#sources.find((source) => source.name === name && source.userId !== this.#userId);
  }

  #updateSubscriptions() {
    if (!this.#reportTimer) return;
    for (const { track, stream } of this.#outputs)
      stream.setSource(this.#findSource(track) ?? null);
  }
}
