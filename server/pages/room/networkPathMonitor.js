/** After a NAT changes this device's address, ICE recovers but media still goes to the old one. */
export class NetworkPathMonitor {
  #previousSample;
  #mediaCandidateId;
  isPathLost = false;

  /** `sample` holds the total `packetCount` and the selected pair's `localCandidateId`. */
  addSample(sample) {
    const previousSample = this.#previousSample ?? sample;
    const hasNewPackets = sample.packetCount > previousSample.packetCount;
    // Packets in the interval of a change may predate it, so they count for the earlier candidate.
    if (hasNewPackets) this.#mediaCandidateId = previousSample.localCandidateId;
    else if (sample.packetCount > 0) this.#mediaCandidateId ??= sample.localCandidateId;
    const hasStalled = sample.packetCount > 0 && !hasNewPackets;
    this.isPathLost = hasStalled && sample.localCandidateId !== this.#mediaCandidateId;
    this.#previousSample = sample;
  }
}
