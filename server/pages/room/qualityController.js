const QUALITIES = ['audio', 'small', 'full'];
const WINDOW_SIZE = 6;
const MIN_LOST_PACKETS = 10;
// Loss is counted after retransmission, which repairs nearly all loss that is not congestion.
const CONGESTED_LOSS_RATIO = 0.15;
const CONGESTED_QUEUE_DELAY_MS = 800;
const SETTLING_TIME_MS = 3000;
const FIRST_UPGRADE_DELAY_MS = 10_000;
const MAX_UPGRADE_DELAY_MS = 270_000;
const FAILED_UPGRADE_WINDOW_MS = 20_000;

function sumProperty(samples, name) {
  return samples.reduce((sum, sample) => sum + sample[name], 0);
}

function hasHeavyLoss(samples) {
  const lostCount = sumProperty(samples, 'lostCount');
  const lossRatio = lostCount / (lostCount + sumProperty(samples, 'receivedCount'));
  return lostCount >= MIN_LOST_PACKETS && lossRatio > CONGESTED_LOSS_RATIO;
}

/** A slow link can drop part of every keyframe while its loss ratio stays moderate. */
function isFrozenByLoss(samples) {
  const isFrozen = samples.length === WINDOW_SIZE && sumProperty(samples, 'frameCount') === 0;
  return isFrozen && sumProperty(samples, 'lostCount') > 0;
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

  /**
   * `sample` is `{ timeMs, roundTripMs, receivedCount, lostCount, frameCount }`. The counts are
   * those of the video since the previous sample.
   */
  addSample(sample) {
    const { timeMs, roundTripMs } = sample;
    if (roundTripMs > 0) this.#minRoundTripMs = Math.min(this.#minRoundTripMs, roundTripMs);
    // Losses of the previous quality are still being reported.
    if (timeMs - this.#downgradeTimeMs < SETTLING_TIME_MS) return;

    const samples = [...this.#samples, sample].slice(-WINDOW_SIZE);
    this.#samples = samples;
    const isQueueing = roundTripMs - this.#minRoundTripMs > CONGESTED_QUEUE_DELAY_MS;
    const isLosing = hasHeavyLoss([sample]) || hasHeavyLoss(samples) || isFrozenByLoss(samples);
    if (isQueueing || isLosing) this.#stepDown(timeMs);
    else this.#stepUpIfDue(timeMs);
  }

  #stepDown(timeMs) {
    this.#congestionTimeMs = timeMs;
    this.#samples = [];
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
