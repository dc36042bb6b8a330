import { isWebmCompatible, joinSegments } from './joinSegments.js';
import { createAudioWriter, openMediaFile, readPackets } from './mediaFiles.js';

const MP4_AUDIO_CODECS = ['aac', 'mp3', 'opus'];

async function extractAudio(audio, outputDirectory) {
  const writer = await createAudioWriter(outputDirectory, audio);
  for await (const packet of readPackets(audio)) {
    // Negative timestamps are the encoder's priming samples.
    if (packet.timestamp >= 0) await writer.addPacket(packet);
  }
  return writer.finish();
}

/** WebM is remuxed, since screen recorders omit its index. H.264 in MP4 is stored unchanged. */
export async function prepareUpload(videoPath, outputDirectory) {
  const file = await openMediaFile(videoPath);
  if (!file) return null;
  try {
    if (isWebmCompatible(file)) return await joinSegments([videoPath], outputDirectory);
    const { input, video, audio } = file;
    if (video.codec !== 'avc' || (audio && !MP4_AUDIO_CODECS.includes(audio.codec))) return null;
    return {
      videoPath,
      videoType: 'video/mp4',
      audioPath: audio && (await extractAudio(audio, outputDirectory)),
      seconds: await input.computeDuration(),
    };
  } finally {
    file.input.dispose();
  }
}
