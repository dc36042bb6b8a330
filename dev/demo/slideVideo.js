import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Output,
  WebMOutputFormat,
} from 'mediabunny';
import { colors } from '@frontbench/rules/palette';
import sharp from 'sharp';

const VIDEO_CONFIG = { codec: 'vp8', codedWidth: 640, codedHeight: 360 };
const AUDIO_CONFIG = {
  codec: 'opus',
  numberOfChannels: 1,
  sampleRate: 48_000,
  // The identification header of RFC 7845, section 5.1, for one channel at 48 kHz.
  description: Uint8Array.from(Buffer.from('4f707573486561640101000080bb0000000000', 'hex')),
};
// Three 20 ms Opus frames of silence: the packet length that MediaRecorder produces.
const SILENT_PACKET = Uint8Array.from(Buffer.from('fb03fffefffefffe', 'hex'));
const SILENT_PACKET_SECONDS = 0.06;
const WEBP_HEADER_BYTES = 20;

/** A lossy WebP image holds one VP8 key frame, so no video encoder is needed. */
export async function encodeSlide(title, formula) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="640" height="360" font-family="serif">
      <text x="48" y="76" font-size="30" fill="${colors.white}">${title}</text>
      <path d="M48 96h544" stroke="${colors.boardLight}" stroke-width="2"/>
      <text x="320" y="230" font-size="56" font-style="italic" text-anchor="middle"
        fill="${colors.gold}">${formula}</text>
    </svg>`;
  const image = sharp(Buffer.from(svg)).flatten({ background: colors.stage });
  return Uint8Array.from((await image.webp().toBuffer()).subarray(WEBP_HEADER_BYTES));
}

/** A silent VP8 and Opus WebM file that shows each of `slides` for an equal part of `seconds`. */
export async function createSlideVideo({ slides, seconds, frameRate = 1 }) {
  const output = new Output({ format: new WebMOutputFormat(), target: new BufferTarget() });
  const videoSource = new EncodedVideoPacketSource('vp8');
  const audioSource = new EncodedAudioPacketSource('opus');
  output.addVideoTrack(videoSource);
  output.addAudioTrack(audioSource);
  await output.start();

  const frameCount = Math.round(seconds * frameRate);
  let audioTimestamp = 0;
  for (let index = 0; index < frameCount; index++) {
    const slide = slides[Math.floor((index * slides.length) / frameCount)];
    const frame = new EncodedPacket(slide, 'key', index / frameRate, 1 / frameRate);
    await videoSource.add(frame, { decoderConfig: VIDEO_CONFIG });
    for (; audioTimestamp < (index + 1) / frameRate; audioTimestamp += SILENT_PACKET_SECONDS) {
      const packet = new EncodedPacket(SILENT_PACKET, 'key', audioTimestamp, SILENT_PACKET_SECONDS);
      await audioSource.add(packet, { decoderConfig: AUDIO_CONFIG });
    }
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
