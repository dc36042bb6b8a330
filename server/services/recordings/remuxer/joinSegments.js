import path from 'node:path';
import {
  EncodedAudioPacketSource,
  EncodedVideoPacketSource,
  FilePathTarget,
  Output,
  WebMOutputFormat,
} from 'mediabunny';
import { createAudioWriter, openMediaFile, readPackets } from './mediaFiles.js';

const WEBM_VIDEO_CODECS = ['vp8', 'vp9', 'av1'];
// The duration assumed for a segment's last packet, which WebM does not state.
const LAST_PACKET_SECONDS = 0.06;

export function isWebmCompatible({ video, audio }) {
  return WEBM_VIDEO_CODECS.includes(video.codec) && (!audio || audio.codec === 'opus');
}

const describeCodecs = ({ video, audio }) => `${video.codec},${audio?.codec}`;

/** Yields `[kind, packet]` in timestamp order, so that the muxer need not buffer either track. */
async function* interleavePackets({ video, audio }) {
  const audioPackets = audio && readPackets(audio);
  let audioPacket = (await audioPackets?.next())?.value;
  for await (const videoPacket of readPackets(video)) {
    while (audioPacket && audioPacket.timestamp < videoPacket.timestamp) {
      yield ['audio', audioPacket];
      audioPacket = (await audioPackets.next()).value;
    }
    yield ['video', videoPacket];
  }
  if (!audioPacket) return;
  yield ['audio', audioPacket];
  for await (const packet of audioPackets) yield ['audio', packet];
}

async function createRecordingWriter(outputDirectory, { video, audio }) {
  const videoPath = path.join(outputDirectory, 'video.webm');
  const output = new Output({
    format: new WebMOutputFormat(),
    target: new FilePathTarget(videoPath),
  });
  const sources = {
    video: new EncodedVideoPacketSource(video.codec),
    audio: audio && new EncodedAudioPacketSource(audio.codec),
  };
  output.addVideoTrack(sources.video);
  if (audio) output.addAudioTrack(sources.audio);
  await output.start();
  const audioWriter = audio && (await createAudioWriter(outputDirectory, audio));
  const decoderConfigs = { video: video.decoderConfig, audio: audio?.decoderConfig };
  const lastTimestamps = { video: 0, audio: 0 };
  let seconds = 0;

  async function appendSegment(segment) {
    // Both tracks get the same offset, which preserves their synchronization.
    let offset;
    for await (const [kind, packet] of interleavePackets(segment)) {
      offset ??= seconds - packet.timestamp;
      const timestamp = Math.max(packet.timestamp + offset, lastTimestamps[kind]);
      const shiftedPacket = packet.clone({ timestamp });
      await sources[kind].add(shiftedPacket, { decoderConfig: decoderConfigs[kind] });
      if (kind === 'audio') await audioWriter.addPacket(shiftedPacket);
      lastTimestamps[kind] = timestamp;
      seconds = Math.max(seconds, timestamp + (packet.duration || LAST_PACKET_SECONDS));
    }
  }

  async function finish() {
    const audioPath = await audioWriter?.finish();
    await (seconds === 0 ? output.cancel() : output.finalize());
    return seconds === 0 ? null : { videoPath, videoType: 'video/webm', audioPath, seconds };
  }

  return { codecs: describeCodecs({ video, audio }), appendSegment, finish };
}

/** Copies the packets of `segmentPaths` into one seekable WebM file, skipping unreadable ones. */
export async function joinSegments(segmentPaths, outputDirectory) {
  let writer;
  for (const segmentPath of segmentPaths) {
    const segment = await openMediaFile(segmentPath);
    if (segment && isWebmCompatible(segment)) {
      writer ??= await createRecordingWriter(outputDirectory, segment);
      if (writer.codecs === describeCodecs(segment)) await writer.appendSegment(segment);
    }
    segment?.input.dispose();
  }
  return writer ? writer.finish() : null;
}
