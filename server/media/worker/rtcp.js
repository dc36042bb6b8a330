// RTCP reports (RFC 3550, section 6.4) and feedback messages (RFC 4585, section 6).

const SENDER_REPORT = 200;
const RECEIVER_REPORT = 201;
const TRANSPORT_FEEDBACK = 205;
const PAYLOAD_FEEDBACK = 206;
const NACK_FORMAT = 1;
const PICTURE_LOSS_FORMAT = 1;
const APPLICATION_FORMAT = 15;
const REMB_IDENTIFIER = Buffer.from('REMB').readUInt32BE();
// With this exponent, the 18-bit mantissa counts units of 1,024 bit/s.
const REMB_EXPONENT = 10;
const RECEIVER_SSRC = 1;
const NTP_EPOCH_OFFSET_SECONDS = 2_208_988_800;

export const isRtcp = (packet) => packet[1] >= 192 && packet[1] <= 223;

function createPacket(type, countOrFormat, words) {
  const packet = Buffer.allocUnsafe(4 + 4 * words.length);
  packet[0] = 0x80 | countOrFormat;
  packet[1] = type;
  packet.writeUInt16BE(words.length, 2);
  words.forEach((word, index) => packet.writeUInt32BE(word >>> 0, 4 + 4 * index));
  return packet;
}

/** `timeMs` is the Unix time that corresponds to the RTP `timestamp`. */
export function createSenderReport(ssrc, { timeMs, timestamp, packetCount = 0, byteCount = 0 }) {
  const seconds = Math.floor(timeMs / 1000) + NTP_EPOCH_OFFSET_SECONDS;
  const fraction = ((timeMs % 1000) / 1000) * 2 ** 32;
  return createPacket(SENDER_REPORT, 0, [
    ssrc,
    seconds,
    fraction,
    timestamp,
    packetCount,
    byteCount,
  ]);
}

export function createReceiverReport(ssrc, statistics) {
  const { lossRatio, lostCount, highestIndex, senderReportId, senderReportAgeMs } = statistics;
  const losses = (Math.min(255, lossRatio * 256) << 24) | Math.min(lostCount, 0x7fffff);
  const jitter = 0;
  const delay = (senderReportAgeMs / 1000) * 2 ** 16;
  const reportBlock = [ssrc, losses, highestIndex, jitter, senderReportId, delay];
  return createPacket(RECEIVER_REPORT, 1, [RECEIVER_SSRC, ...reportBlock]);
}

export function createNack(ssrc, sequenceNumbers) {
  const entries = sequenceNumbers.map((sequenceNumber) => sequenceNumber << 16);
  return createPacket(TRANSPORT_FEEDBACK, NACK_FORMAT, [RECEIVER_SSRC, ssrc, ...entries]);
}

export function createKeyframeRequest(ssrc) {
  return createPacket(PAYLOAD_FEEDBACK, PICTURE_LOSS_FORMAT, [RECEIVER_SSRC, ssrc]);
}

/** A receiver estimated maximum bit rate (draft-alvestrand-rmcat-remb), shared by `ssrcs`. */
export function createBitRateLimit(ssrcs, bitsPerSecond) {
  const limit = (ssrcs.length << 24) | (REMB_EXPONENT << 18) | (bitsPerSecond >> REMB_EXPONENT);
  return createPacket(PAYLOAD_FEEDBACK, APPLICATION_FORMAT, [
    RECEIVER_SSRC,
    0,
    REMB_IDENTIFIER,
    limit,
    ...ssrcs,
  ]);
}

function parseSenderReport(packet) {
  const seconds = packet.readUInt32BE(8) - NTP_EPOCH_OFFSET_SECONDS;
  return {
    type: 'senderReport',
    ssrc: packet.readUInt32BE(4),
    id: packet.readUInt32BE(10),
    timeMs: (seconds + packet.readUInt32BE(12) / 2 ** 32) * 1000,
    timestamp: packet.readUInt32BE(16),
  };
}

function parseNack(packet) {
  const sequenceNumbers = [];
  for (let offset = 12; offset < packet.length; offset += 4) {
    const firstSequenceNumber = packet.readUInt16BE(offset);
    const bitmask = (packet.readUInt16BE(offset + 2) << 1) | 1;
    for (let bit = 0; bit <= 16; bit++) {
      if (bitmask & (1 << bit)) sequenceNumbers.push((firstSequenceNumber + bit) & 0xffff);
    }
  }
  return { type: 'nack', ssrc: packet.readUInt32BE(8), sequenceNumbers };
}

function parseMessage(packet) {
  if (packet.length < 12) return null;
  const type = packet[1];
  const format = packet[0] & 0x1f;
  if (type === SENDER_REPORT && packet.length >= 28) return parseSenderReport(packet);
  if (type === TRANSPORT_FEEDBACK && format === NACK_FORMAT) return parseNack(packet);
  if (type === PAYLOAD_FEEDBACK && format === PICTURE_LOSS_FORMAT) {
    return { type: 'keyframeRequest', ssrc: packet.readUInt32BE(8) };
  }
  return null;
}

/** Returns the sender reports, NACKs and keyframe requests of a compound packet. */
export function parseRtcp(compoundPacket) {
  const messages = [];
  let offset = 0;
  while (offset + 4 <= compoundPacket.length) {
    const endOffset = offset + 4 + 4 * compoundPacket.readUInt16BE(offset + 2);
    if (endOffset > compoundPacket.length) break;
    const message = parseMessage(compoundPacket.subarray(offset, endOffset));
    if (message) messages.push(message);
    offset = endOffset;
  }
  return messages;
}
