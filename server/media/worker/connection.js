import { Audio, PeerConnection, Video } from 'node-datachannel';
import sdpTransform from 'sdp-transform';

const CONNECT_TIMEOUT_MS = 15_000;
const CLOSED_STATES = ['disconnected', 'failed', 'closed'];
const FIRST_OUTGOING_SSRC = 1000;
const HOST_CANDIDATE_PRIORITY = 2130706431;
const OPUS_PARAMETERS = 'useinbandfec=1;maxaveragebitrate=32000';
// Twice the default, which halves the audio's packet rate and header overhead.
const AUDIO_PACKET_MS = 40;
// Without it, Chromium starts at 300 kbit/s and takes 15 s to reach full quality.
const VP8_PARAMETERS = 'x-google-start-bitrate=700';

const ignoreEvent = () => {};

function describeTrack({ name, kind, mid, payloadType, ssrc }, direction) {
  const media = kind === 'audio' ? new Audio(mid, direction) : new Video(mid, direction);
  if (kind === 'audio') {
    media.addOpusCodec(payloadType, OPUS_PARAMETERS);
    media.parseSdpLine(`a=ptime:${AUDIO_PACKET_MS}`);
  } else {
    media.addVideoCodec(payloadType, 'VP8', VP8_PARAMETERS);
  }
  if (direction === 'SendOnly') {
    // A browser synchronises the tracks that share a stream id.
    const streamId = kind === 'video' ? 'teacher' : name;
    media.addSSRC(ssrc, streamId, streamId, name);
  }
  return media;
}

/** The offer has no candidates: a worker only replies to the address that a client calls from. */
function writeOffer({ tracks, ...credentials }, direction) {
  return sdpTransform.write({
    ...credentials,
    setup: 'actpass',
    groups: [{ type: 'BUNDLE', mids: tracks.map((track) => track.mid).join(' ') }],
    media: tracks.map(({ kind, mid, payloadType, ssrc }) => ({
      type: kind,
      port: 9,
      protocol: 'UDP/TLS/RTP/SAVPF',
      payloads: payloadType,
      mid,
      direction: direction === 'SendOnly' ? 'recvonly' : 'sendonly',
      ssrcs: direction === 'RecvOnly' && ssrc ? [{ id: ssrc, attribute: 'cname', value: mid }] : [],
    })),
  });
}

function writeAnswer(localSdp, { candidateAddresses, port }) {
  const candidateLines = candidateAddresses.map(
    (address, index) =>
      `a=candidate:${index} 1 UDP ${HOST_CANDIDATE_PRIORITY - index} ${address} ${port} typ host\r\n`,
  );
  return localSdp
    .replace(/^a=(candidate:|end-of-candidates|rtcp-fb:\d+ goog-remb).*\r\n/gm, '')
    .replace(/^a=mid:.*\r\n/m, `$&${candidateLines.join('')}a=end-of-candidates\r\n`);
}

class PeerTrack {
  #nativeTrack;

  constructor(nativeTrack, { name, kind, payloadType }, ssrc) {
    this.#nativeTrack = nativeTrack;
    this.name = name;
    this.kind = kind;
    this.payloadType = payloadType;
    this.ssrc = ssrc;
  }

  send(packet) {
    try {
      this.#nativeTrack.sendMessageBinary(packet);
    } catch {
      // The peer closed on another thread. Its state change is queued and will remove it.
    }
  }

  onPacket(listener) {
    this.#nativeTrack.onMessage(listener);
  }
}

/** Opens a peer connection whose tracks all have `direction`, 'SendOnly' or 'RecvOnly'. */
export function answerOffer(offer, direction, network, { onOpen, onClosed }) {
  const connection = new PeerConnection('peer', {
    iceServers: [],
    bindAddress: network.bindAddress,
    portRangeBegin: network.port,
    portRangeEnd: network.port,
    enableIceUdpMux: true,
    disableAutoNegotiation: true,
  });
  const nativeTracks = [];
  const connectTimer = setTimeout(onClosed, CONNECT_TIMEOUT_MS);

  function close() {
    clearTimeout(connectTimer);
    for (const nativeTrack of nativeTracks) nativeTrack.close();
    connection.close();
  }

  function addTrack(offeredTrack, index) {
    const ssrc = direction === 'SendOnly' ? FIRST_OUTGOING_SSRC + index : offeredTrack.ssrc;
    const nativeTrack = connection.addTrack(describeTrack({ ...offeredTrack, ssrc }, direction));
    // The binding releases a track's callbacks only from this event's handler.
    nativeTrack.onClosed(ignoreEvent);
    nativeTracks.push(nativeTrack);
    return new PeerTrack(nativeTrack, offeredTrack, ssrc);
  }

  try {
    connection.onStateChange((state) => CLOSED_STATES.includes(state) && onClosed());
    const tracks = offer.tracks.map(addTrack);
    // Tracks open in order.
    nativeTracks.at(-1).onOpen(() => {
      clearTimeout(connectTimer);
      onOpen();
    });
    connection.setRemoteDescription(writeOffer(offer, direction), 'offer');
    connection.setLocalDescription('answer');
    return { tracks, answer: writeAnswer(connection.localDescription().sdp, network), close };
  } catch (error) {
    close();
    throw error;
  }
}
