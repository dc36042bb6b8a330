/** Returns the state of the network path, and the cumulative counters of the video. */
export async function readReceiverStatistics(peerConnection) {
  const reports = [...(await peerConnection.getStats()).values()];
  const streams = reports.filter((report) => report.type === 'inbound-rtp');
  const { selectedCandidatePairId } = reports.find((report) => report.type === 'transport') ?? {};
  const pair = reports.find((report) => report.id === selectedCandidatePairId || report.selected);
  const video = streams.find((stream) => stream.kind === 'video');
  return {
    packetCount: streams.reduce((sum, stream) => sum + stream.packetsReceived, 0),
    video: {
      receivedCount: video?.packetsReceived ?? 0,
      lostCount: video?.packetsLost ?? 0,
      frameCount: video?.framesDecoded ?? 0,
    },
    roundTripMs: (pair?.currentRoundTripTime ?? 0) * 1000,
    localCandidateId: pair?.localCandidateId,
  };
}
