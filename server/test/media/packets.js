import { writeHeader } from '../../media/worker/rtp.js';

const PICTURE_ID_OFFSET = 14;
const LABEL_OFFSET = 17;

/** An RTP packet with a VP8 descriptor, followed by `label`, which identifies it on arrival. */
export function createRtpPacket(options) {
  const { sequenceNumber, isKeyframe = false, label = '', payloadType = 96, ssrc = 1 } = options;
  const { timestamp = sequenceNumber * 3000, pictureId = sequenceNumber } = options;
  const packet = Buffer.concat([Buffer.alloc(LABEL_OFFSET), Buffer.from(label)]);
  packet[0] = 0x80;
  writeHeader(packet, payloadType, sequenceNumber, timestamp, ssrc);
  packet.set([0x90, 0x80, 0x80 | (pictureId >> 8), pictureId, isKeyframe ? 0 : 1], 12);
  return packet;
}

export const readLabel = (packet) => packet.subarray(LABEL_OFFSET).toString();
export const readPictureId = (packet) => packet.readUInt16BE(PICTURE_ID_OFFSET) & 0x7fff;

/** A valid offer with one audio section, from a peer that never connects. */
export const AUDIO_OFFER = [
  'v=0',
  'a=ice-ufrag:1e10',
  `a=ice-pwd:${'p'.repeat(24)}`,
  `a=fingerprint:sha-256 ${Array(32).fill('AB').join(':')}`,
  'm=audio 9 UDP/TLS/RTP/SAVPF 109',
  'a=mid:0',
  'a=rtpmap:109 opus/48000/2',
  'a=ssrc:7 cname:client',
  '',
].join('\r\n');
