import sdpTransform from 'sdp-transform';
import { findAttribute } from '../sdpAttributes.js';

const HOST_CANDIDATE_PRIORITY = 2130706431;
const OPUS_PARAMETERS = 'useinbandfec=1;maxaveragebitrate=32000';
// Twice the default, which halves the audio's packet rate and header overhead.
const AUDIO_PACKET_MS = 40;
// Without it, Chromium starts at 300 kbit/s and takes 15 s to reach full quality.
const VP8_PARAMETERS = 'x-google-start-bitrate=700';

const describeCodec = {
  audio: (payload) => ({
    rtp: [{ payload, codec: 'opus', rate: 48000, encoding: 2 }],
    fmtp: [{ payload, config: OPUS_PARAMETERS }],
    ptime: AUDIO_PACKET_MS,
  }),
  video: (payload) => ({
    rtp: [{ payload, codec: 'VP8', rate: 90000 }],
    fmtp: [{ payload, config: VP8_PARAMETERS }],
    rtcpFb: [
      { payload, type: 'goog-remb' },
      { payload, type: 'nack' },
      { payload, type: 'nack', subtype: 'pli' },
    ],
  }),
};

function describeOutgoingStream({ name, kind, ssrc }) {
  // A browser synchronises the tracks that share a stream id.
  const streamId = kind === 'video' ? 'teacher' : name;
  return {
    msid: [{ id: streamId, appdata: name }],
    ssrcs: [{ id: ssrc, attribute: 'cname', value: streamId }],
  };
}

function describeCandidates({ candidateAddresses, port }) {
  const candidates = candidateAddresses.map((ip, index) => ({
    foundation: index,
    component: 1,
    transport: 'UDP',
    priority: HOST_CANDIDATE_PRIORITY - index,
    ip,
    port,
    type: 'host',
  }));
  return { candidates, endOfCandidates: 'end-of-candidates' };
}

/** Writes the client's SDP answer for `tracks`, with the ICE and DTLS fields of `transportSdp`. */
export function writeAnswer(tracks, direction, transportSdp, network) {
  const { origin, fingerprint } = sdpTransform.parse(transportSdp);
  return sdpTransform.write({
    origin,
    name: '-',
    timing: { start: 0, stop: 0 },
    groups: [{ type: 'BUNDLE', mids: tracks.map((track) => track.mid).join(' ') }],
    fingerprint,
    media: tracks.map((track, index) => ({
      type: track.kind,
      port: 9,
      protocol: 'UDP/TLS/RTP/SAVPF',
      payloads: track.payloadType,
      connection: { version: 4, ip: '0.0.0.0' },
      mid: track.mid,
      direction: direction.toLowerCase(),
      rtcpMux: 'rtcp-mux',
      setup: findAttribute(transportSdp, 'setup'),
      iceUfrag: findAttribute(transportSdp, 'ice-ufrag'),
      icePwd: findAttribute(transportSdp, 'ice-pwd'),
      ...describeCodec[track.kind](track.payloadType),
      ...(direction === 'SendOnly' && describeOutgoingStream(track)),
      ...(index === 0 && describeCandidates(network)),
    })),
  });
}
