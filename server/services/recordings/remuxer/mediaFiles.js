import path from 'node:path';
import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  FilePathSource,
  FilePathTarget,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
} from 'mediabunny';

/** A failed system call is a fault of the machine. Any other error means malformed media. */
function rethrowSystemError(error) {
  if (error.syscall) throw error;
}

async function describeTrack(track) {
  if (!track) return null;
  return { track, codec: await track.getCodec(), decoderConfig: await track.getDecoderConfig() };
}

/** Returns `{ input, video, audio }`, or null if `filePath` holds no readable video track. */
export async function openMediaFile(filePath) {
  const formats = [WEBM, MATROSKA, MP4, QTFF];
  const input = new Input({ formats, source: new FilePathSource(filePath) });
  try {
    const video = await describeTrack(await input.getPrimaryVideoTrack());
    const audio = await describeTrack(await input.getPrimaryAudioTrack());
    if (video?.decoderConfig) return { input, video, audio };
  } catch (error) {
    rethrowSystemError(error);
  }
  input.dispose();
  return null;
}

/** Yields a track's packets from its first key frame, up to the point where the file is cut off. */
export async function* readPackets({ track }) {
  try {
    const sink = new EncodedPacketSink(track);
    let packet = await sink.getFirstKeyPacket();
    while (packet) {
      yield packet;
      packet = await sink.getNextPacket(packet);
    }
  } catch (error) {
    rethrowSystemError(error);
  }
}

/** The sound-only MP4 for "Listen only". `finish()` resolves to its path, or null if it is empty. */
export async function createAudioWriter(outputDirectory, { codec, decoderConfig }) {
  const audioPath = path.join(outputDirectory, 'audio.m4a');
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new FilePathTarget(audioPath),
  });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();

  let isEmpty = true;
  return {
    addPacket(packet) {
      isEmpty = false;
      return source.add(packet, { decoderConfig });
    },
    async finish() {
      await (isEmpty ? output.cancel() : output.finalize());
      return isEmpty ? null : audioPath;
    },
  };
}
