import { OutgoingStream } from './outgoingStream.js';

const REPORT_INTERVAL_MS = 2000;

/** Chooses which of a class's sources each track of one viewer carries. */
export class Viewer {
  #outputs;
  #userId;
  #quality;
  #sources = [];
  #activeStreams = [];
  #isStarted = false;
  #reportTimeMs = 0;

  constructor(tracks, userId, quality) {
    this.#outputs = tracks.map((track) => ({ track, stream: new OutgoingStream(track) }));
    this.#userId = userId;
    this.#quality = quality;
  }

  start() {
    this.#isStarted = true;
    this.#updateStreams();
  }

  setSources(sources) {
    this.#sources = sources;
    this.#updateStreams();
  }

  setQuality(quality) {
    if (this.#quality === 'full' && quality === 'small') {
      // The link may be congested, so the full rendition does not wait for the small one's keyframe.
      this.#outputs.find(({ track }) => track.kind === 'video')?.stream.setSource(null);
    }
    this.#quality = quality;
    this.#updateStreams();
  }

  sendBatch(timeMs) {
    for (const stream of this.#activeStreams) stream.sendBatch();
    if (timeMs - this.#reportTimeMs < REPORT_INTERVAL_MS) return;
    this.#reportTimeMs = timeMs;
    for (const stream of this.#activeStreams) stream.sendReport();
  }

  stop() {
    this.setSources([]);
  }

  #findSource({ name, kind }) {
    if (kind === 'video') return this.#sources.find((source) => source.name === this.#quality);
    // Users do not hear themselves, on any of their devices.
    return this.#sources.find((source) => source.name === name && source.userId !== this.#userId);
  }

  #updateStreams() {
    if (!this.#isStarted) return;
    this.#activeStreams = [];
    for (const { track, stream } of this.#outputs) {
      const source = this.#findSource(track) ?? null;
      stream.setSource(source);
      if (source) this.#activeStreams.push(stream);
    }
  }
}
