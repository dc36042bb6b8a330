const QUALITIES = ['audio', 'small', 'full'];
const WINDOW_MS = 2000;
const MIN_LOST_PACKETS = 10;
// Loss is counted after retransmission, which repairs nearly all loss that is not congestion.
const CONGESTED_LOSS_RATIO = 0.15;
const CONGESTED_QUEUE_DELAY_MS = 800;
const SETTLING_TIME_MS = 3000;
const FIRST_UPGRADE_DELAY_MS = 10_000;
const MAX_UPGRADE_DELAY_MS = 270_000;
const FAILED_UPGRADE_WINDOW_MS = 20_000;

function hasHeavyLoss(samples) {
  const lostCount = samples.reduce((sum, sample) => sum + sample.lostCount, 0);
  const receivedCount = samples.reduce((sum, sample) => sum + sample.receivedCount, 0);
  return (
    lostCount >= MIN_LOST_PACKETS && lostCount / (lostCount + receivedCount) > CONGESTED_LOSS_RATIO
  );
}

/**
 * Chooses the best quality that the network carries, up to the user's limit. It steps down on
 * congestion and up after a quiet period, which triples each time that a step up fails.
 */
export class QualityController {
  #level = QUALITIES.length - 1;
  #maxLevel = QUALITIES.length - 1;
  #samples = [];
  #minRoundTripMs = Infinity;
  #upgradeDelayMs = FIRST_UPGRADE_DELAY_MS;
  #upgradeTimeMs = -Infinity;
  #downgradeTimeMs = -Infinity;
  #congestionTimeMs = -Infinity;

  get quality() {
    return QUALITIES[this.#level];
  }

  setMaxQuality(quality) {
    const maxLevel = QUALITIES.indexOf(quality);
    if (maxLevel !== this.#maxLevel) this.#level = maxLevel;
    this.#maxLevel = maxLevel;
  }

  /** `sample` is `{ timeMs, roundTripMs, receivedCount, lostCount }`, counted since the last one. */
  addSample(sample) {
    const { timeMs, roundTripMs } = sample;
    if (roundTripMs > 0) this.#minRoundTripMs = Math.min(this.#minRoundTripMs, roundTripMs);
    // Losses of the previous quality are still being reported.
    if (timeMs - this.#downgradeTimeMs < SETTLING_TIME_MS) return;

    this.#samples = [...this.#samples.filter((older) => timeMs - older.timeMs < WINDOW_MS), sample];
    const isQueueing = roundTripMs - this.#minRoundTripMs > CONGESTED_QUEUE_DELAY_MS;
    if (isQueueing || hasHeavyLoss([sample]) || hasHeavyLoss(this.#samples)) this.#stepDown(timeMs);
    else this.#stepUpIfDue(timeMs);
  }

  #stepDown(timeMs) {
    this.#congestionTimeMs = timeMs;
    if (this.#level === 0) return;
    const hasUpgradeFailed = timeMs - this.#upgradeTimeMs < FAILED_UPGRADE_WINDOW_MS;
    this.#upgradeDelayMs = hasUpgradeFailed
      ? Math.min(this.#upgradeDelayMs * 3, MAX_UPGRADE_DELAY_MS)
      : FIRST_UPGRADE_DELAY_MS;
    this.#level--;
    this.#downgradeTimeMs = timeMs;
  }

  #stepUpIfDue(timeMs) {
    const quietMs = timeMs - Math.max(this.#congestionTimeMs, this.#upgradeTimeMs);
    if (this.#level >= this.#maxLevel || quietMs < this.#upgradeDelayMs) return;
    this.#level++;
    this.#upgradeTimeMs = timeMs;
  }
}
