/** Mixes a changing set of audio tracks into one `track`, since MediaRecorder takes only one. */
export function createVoiceMixer() {
  const audioContext = new AudioContext({ sampleRate: 48_000 });
  const destination = new MediaStreamAudioDestinationNode(audioContext, { channelCount: 1 });
  const sourcesByTrack = new Map();

  // A destination with no input produces no samples, and MediaRecorder would wait for them.
  const silence = new ConstantSourceNode(audioContext, { offset: 0 });
  silence.connect(destination);
  silence.start();

  function setTracks(tracks) {
    for (const [track, source] of sourcesByTrack) {
      if (tracks.includes(track)) continue;
      source.disconnect();
      sourcesByTrack.delete(track);
    }
    for (const track of tracks) {
      if (sourcesByTrack.has(track)) continue;
      const source = audioContext.createMediaStreamSource(new MediaStream([track]));
      source.connect(destination);
      sourcesByTrack.set(track, source);
    }
    // The autoplay policy suspends the context until the page captures media or is tapped.
    audioContext.resume();
  }

  window.addEventListener('pointerup', () => audioContext.resume());
  return { track: destination.stream.getAudioTracks()[0], setTracks };
}
