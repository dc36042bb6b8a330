// RTP headers (RFC 3550, section 5.1) and the VP8 payload descriptor (RFC 7741, section 4.2).

export const RTP_HEADER_BYTES = 12;
export const CLOCK_RATES_KHZ = { audio: 48, video: 90 };

export const readPayloadType = (packet) => packet[1] & 0x7f;
export const readSequenceNumber = (packet) => packet.readUInt16BE(2);
export const readTimestamp = (packet) => packet.readUInt32BE(4);
export const readSsrc = (packet) => packet.readUInt32BE(8);
export const writeSsrc = (packet, ssrc) => packet.writeUInt32BE(ssrc, 8);

export function writeHeader(packet, payloadType, sequenceNumber, timestamp, ssrc) {
  packet[1] = (packet[1] & 0x80) | payloadType;
  packet.writeUInt16BE(sequenceNumber & 0xffff, 2);
  packet.writeUInt32BE(timestamp >>> 0, 4);
  writeSsrc(packet, ssrc);
}

/** Returns the index nearest to `referenceIndex` whose low 16 bits are `sequenceNumber`. */
export function unwrapSequenceNumber(sequenceNumber, referenceIndex) {
  if (referenceIndex === null) return sequenceNumber;
  return referenceIndex + (((sequenceNumber - referenceIndex) << 16) >> 16);
}

function getPayloadOffset(packet) {
  const offset = RTP_HEADER_BYTES + 4 * (packet[0] & 0x0f);
  const hasExtension = packet[0] & 0x10;
  return hasExtension ? offset + 4 + 4 * ((packet[offset + 2] << 8) | packet[offset + 3]) : offset;
}

/** `pictureIdOffset` is 0 unless the packet has a 15-bit picture id, as browsers send. */
export function parseVp8Descriptor(packet) {
  let offset = getPayloadOffset(packet);
  const flags = packet[offset++];
  const extensionFlags = flags & 0x80 ? packet[offset++] : 0;
  let pictureIdOffset = 0;
  if (extensionFlags & 0x80) {
    const isLongPictureId = packet[offset] & 0x80;
    if (isLongPictureId && offset + 2 <= packet.length) pictureIdOffset = offset;
    offset += isLongPictureId ? 2 : 1;
  }
  if (extensionFlags & 0x40) offset++;
  if (extensionFlags & 0x30) offset++;

  const isFrameStart = (flags & 0x17) === 0x10 && offset < packet.length;
  return {
    isKeyframeStart: isFrameStart && (packet[offset] & 0x01) === 0,
    pictureId: pictureIdOffset && packet.readUInt16BE(pictureIdOffset) & 0x7fff,
    pictureIdOffset,
  };
}

export function writePictureId(packet, pictureIdOffset, pictureId) {
  packet.writeUInt16BE(0x8000 | (pictureId & 0x7fff), pictureIdOffset);
}
