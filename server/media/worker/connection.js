// node-datachannel supplies ICE, DTLS and SRTP. It is given one track for each connection, which
// carries the packets of all the client's tracks: every native track adds a libuv handle that Node
// scans whenever any peer sends a packet, and one more object to load for each send.
import { PeerConnection, Video } from 'node-datachannel';
import sdpTransform from 'sdp-transform';
import { writeAnswer } from './answer.js';
import { isRtcp } from './rtcp.js';
import { readSsrc, RTP_HEADER_BYTES } from './rtp.js';

const CONNECT_TIMEOUT_MS = 15_000;
const CLOSED_STATES = ['disconnected', 'failed', 'closed'];
const FIRST_OUTGOING_SSRC = 1000;
const TRANSPORT_MID = '0';
const TRANSPORT_PAYLOAD_TYPE = 96;

const ignoreEvent = () => {};

/** The offer has no candidates: a worker only replies to the address that a client calls from. */
function writeTransportOffer({ iceUfrag, icePwd, fingerprint }) {
  return sdpTransform.write({
    iceUfrag,
    icePwd,
    fingerprint,
    // As the DTLS server, the worker chooses AES-GCM. Chromium would choose AES-CTR with HMAC.
    setup: 'active',
    media: [
      {
        type: 'video',
        port: 9,
        protocol: 'UDP/TLS/RTP/SAVPF',
        payloads: TRANSPORT_PAYLOAD_TYPE,
        mid: TRANSPORT_MID,
      },
    ],
  });
}

class PeerTrack {
  #nativeTrack;
  #listener = ignoreEvent;

  constructor(nativeTrack, { name, kind, mid, payloadType }, ssrc) {
    this.#nativeTrack = nativeTrack;
    this.name = name;
    this.kind = kind;
    this.mid = mid;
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

  /** `listener` receives this track's RTP packets, and all the connection's RTCP packets. */
  onPacket(listener) {
    this.#listener = listener;
  }

  receivePacket(packet) {
    this.#listener(packet);
  }
}

function dispatchPacket(tracks, packet) {
  if (isRtcp(packet)) {
    for (const track of tracks) track.receivePacket(packet);
  } else if (packet.length > RTP_HEADER_BYTES) {
    tracks.find((track) => track.ssrc === readSsrc(packet))?.receivePacket(packet);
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
  const media = new Video(TRANSPORT_MID, direction);
  media.addVP8Codec(TRANSPORT_PAYLOAD_TYPE);
  const nativeTrack = connection.addTrack(media);
  const tracks = offer.tracks.map((offeredTrack, index) => {
    const ssrc = direction === 'SendOnly' ? FIRST_OUTGOING_SSRC + index : offeredTrack.ssrc;
    return new PeerTrack(nativeTrack, offeredTrack, ssrc);
  });
  const connectTimer = setTimeout(onClosed, CONNECT_TIMEOUT_MS);

  function close() {
    clearTimeout(connectTimer);
    nativeTrack.close();
    connection.close();
  }

  connection.onStateChange((state) => CLOSED_STATES.includes(state) && onClosed());
  // The binding releases a track's callbacks only from this event's handler.
  nativeTrack.onClosed(ignoreEvent);
  nativeTrack.onMessage((packet) => dispatchPacket(tracks, packet));
  nativeTrack.onOpen(() => {
    clearTimeout(connectTimer);
    onOpen();
  });
  try {
    connection.setRemoteDescription(writeTransportOffer(offer), 'offer');
    connection.setLocalDescription('answer');
    const answer = writeAnswer(tracks, direction, connection.localDescription().sdp, network);
    return { tracks, answer, close };
  } catch (error) {
    close();
    throw error;
  }
}
