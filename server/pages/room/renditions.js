// The small rendition, the audio and their packet headers together fit a link of 250 kbit/s.
// Writing stays legible in it, because it gives up frame rate instead of resolution.
const CAMERA_ENCODINGS = [
  { maxBitrate: 550_000, maxFramerate: 24, scaleResolutionDownBy: 1 },
  { maxBitrate: 110_000, maxFramerate: 12, scaleResolutionDownBy: 2 },
];
const DETAIL_ENCODINGS = [
  { maxBitrate: 700_000, maxFramerate: 15, scaleResolutionDownBy: 1 },
  { maxBitrate: 110_000, maxFramerate: 4, scaleResolutionDownBy: 2 },
];

/** Adds the presenter's senders to `peerConnection`: the audio, then the full and small video. */
export function addRenditionSenders(peerConnection) {
  const addSender = (kind, sendEncodings) =>
    peerConnection.addTransceiver(kind, { direction: 'sendonly', sendEncodings }).sender;
  return {
    audio: addSender('audio'),
    video: CAMERA_ENCODINGS.map((encoding) => addSender('video', [encoding])),
  };
}

/** `videoTracks` has one track per rendition. */
export async function sendTracks(senders, audioTrack, videoTracks) {
  await senders.audio.replaceTrack(audioTrack);
  for (const [index, track] of videoTracks.entries()) {
    const sender = senders.video[index];
    await sender.replaceTrack(track);
    const encodings = track.contentHint === 'detail' ? DETAIL_ENCODINGS : CAMERA_ENCODINGS;
    const parameters = sender.getParameters();
    Object.assign(parameters.encodings[0], encodings[index]);
    await sender.setParameters(parameters);
  }
}
