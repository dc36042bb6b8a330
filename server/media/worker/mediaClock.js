/** Unix time that never steps backwards. */
export const getTimeMs = () => performance.timeOrigin + performance.now();

/** Maps this machine's time to the RTP timestamps of one source. */
export class MediaClock {
  /** False while the mapping is an estimate from the arrival of the first packet. */
  isSynchronized = false;
  #reference = null;
  #rateKhz;

  constructor(rateKhz) {
    this.#rateKhz = rateKhz;
  }

  observeTimestamp(timestamp) {
    this.#reference ??= { timeMs: getTimeMs(), timestamp };
  }

  synchronize({ timeMs, timestamp }) {
    this.#reference = { timeMs, timestamp };
    this.isSynchronized = true;
  }

  getTimestampAt(timeMs) {
    return (
      this.#reference.timestamp + Math.round((timeMs - this.#reference.timeMs) * this.#rateKhz)
    );
  }
}
