import { Audio, PeerConnection, Video } from 'node-datachannel';

export const PAYLOAD_TYPES = { audio: 111, video: 96 };
export const FIRST_SSRC = 500;
/** As the room page offers them: the teacher's sound and picture, and three students' voices. */
export const VIEWER_TRACK_KINDS = ['audio', 'video', 'audio', 'audio', 'audio'];
const DEFAULT_PORT_RANGE = { portRangeBegin: 33_000, portRangeEnd: 60_999 };
const CLOSED_STATES = ['disconnected', 'failed', 'closed'];

function addTrack(connection, kind, index, direction) {
  const media = new (kind === 'audio' ? Audio : Video)(String(index), direction);
  if (kind === 'audio') media.addOpusCodec(PAYLOAD_TYPES.audio);
  else media.addVP8Codec(PAYLOAD_TYPES.video);
  if (direction === 'SendOnly') media.addSSRC(FIRST_SSRC + index, 'client');
  const track = connection.addTrack(media);
  track.onClosed(() => {});
  return track;
}

/**
 * A WebRTC peer on loopback with one track for each of `kinds`, for use without a browser.
 * The library takes the ports of a range in sequence. A random port could be that of a closed
 * client, which the server still maps to the old peer because this client sends no DTLS alert.
 */
export function createRtcClient(kinds, direction, portRange = DEFAULT_PORT_RANGE) {
  const connection = new PeerConnection('client', {
    iceServers: [],
    bindAddress: '127.0.0.1',
    ...portRange,
    disableAutoNegotiation: true,
  });
  const tracks = kinds.map((kind, index) => addTrack(connection, kind, index, direction));
  const closePromise = new Promise((resolve) => {
    connection.onStateChange((state) => CLOSED_STATES.includes(state) && resolve());
  });
  connection.setLocalDescription('offer');

  return {
    tracks,
    offer: connection.localDescription().sdp,
    isConnected: () => connection.state() === 'connected',
    acceptAnswer: (answer) =>
      new Promise((resolve, reject) => {
        tracks.at(-1).onOpen(resolve);
        closePromise.then(() => reject(new Error('The peer connection closed before it opened')));
        connection.setRemoteDescription(answer, 'answer');
      }),
    close() {
      for (const track of tracks) track.close();
      connection.close();
    },
  };
}
