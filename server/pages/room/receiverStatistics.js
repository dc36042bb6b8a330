function sumProperty(reports, name) {
  return reports.reduce((sum, report) => sum + (report[name] ?? 0), 0);
}

/** Returns the cumulative counters of all received tracks, and the state of the network path. */
export async function readReceiverStatistics(peerConnection) {
  const reports = [...(await peerConnection.getStats()).values()];
  const streams = reports.filter((report) => report.type === 'inbound-rtp');
  const { selectedCandidatePairId } = reports.find((report) => report.type === 'transport') ?? {};
  const pair = reports.find((report) => report.id === selectedCandidatePairId || report.selected);
  return {
    receivedCount: sumProperty(streams, 'packetsReceived'),
    lostCount: sumProperty(streams, 'packetsLost'),
    roundTripMs: (pair?.currentRoundTripTime ?? 0) * 1000,
    localCandidateId: pair?.localCandidateId,
  };
}
