// Slightly longer than the interval between the teacher's audio packets.
const MAX_BATCH_DELAY_MS = 45;
// A relayed batch is one UDP datagram, which macOS limits to 9,216 bytes by default.
const MAX_BATCH_BYTES = 9000;
const LENGTH_BYTES = 2;

/** Frames each packet with its length, as in RFC 4571. */
export function encodeBatch(packets) {
  const byteCount = packets.reduce((sum, packet) => sum + LENGTH_BYTES + packet.length, 0);
  const message = Buffer.allocUnsafe(byteCount);
  let offset = 0;
  for (const packet of packets) {
    offset = message.writeUInt16BE(packet.length, offset);
    offset += packet.copy(message, offset);
  }
  return message;
}

export function decodeBatch(message) {
  const packets = [];
  let offset = 0;
  while (offset < message.length) {
    const startOffset = offset + LENGTH_BYTES;
    offset = startOffset + message.readUInt16BE(offset);
    packets.push(message.subarray(startOffset, offset));
  }
  return packets;
}

/**
 * Collects the packets that one class publishes to this worker. A batch wakes each worker once, and
 * loads each viewer's connection into the CPU's cache once, instead of once for each packet.
 */
export class PacketBatcher {
  #packets = [];
  #byteCount = 0;
  #timer = null;
  #onBatch;

  constructor(onBatch) {
    this.#onBatch = onBatch;
  }

  addPacket(packet) {
    const framedByteCount = LENGTH_BYTES + packet.length;
    if (this.#byteCount + framedByteCount > MAX_BATCH_BYTES) this.flush();
    this.#packets.push(packet);
    this.#byteCount += framedByteCount;
    this.#timer ??= setTimeout(() => this.flush(), MAX_BATCH_DELAY_MS);
  }

  flush() {
    const packets = this.#packets;
    clearTimeout(this.#timer);
    this.#timer = null;
    this.#packets = [];
    this.#byteCount = 0;
    if (packets.length > 0) this.#onBatch(packets);
  }
}
