import { MAX_SPEAKERS } from '@frontbench/rules/media';
import sdpTransform from 'sdp-transform';
import { z } from 'zod';
import { ValidationError } from '../errors.js';
import { findAttribute } from './sdpAttributes.js';

const CODEC_NAMES = { audio: 'opus', video: 'vp8' };

export const VOICE_NAMES = Array.from({ length: MAX_SPEAKERS }, (_, index) => `voice${index}`);

// The names that an offer's audio and video sections get, in order. Later ones may be omitted.
const TRACK_NAMES = {
  presenter: { audio: ['teacher'], video: ['full', 'small'] },
  speaker: { audio: ['voice'], video: [] },
  viewer: { audio: ['teacher', ...VOICE_NAMES], video: ['picture'] },
};

const trackSchema = z.object({
  name: z.string(),
  kind: z.enum(['audio', 'video']),
  mid: z.string().regex(/^[\w-]{1,32}$/),
  payloadType: z.int().min(96).max(127),
  ssrc: z.uint32().optional(),
});

const offerSchema = z.object({
  iceUfrag: z.string().regex(/^[\w+/=-]{4,256}$/),
  icePwd: z.string().regex(/^[\w+/=-]{22,256}$/),
  fingerprint: z.object({
    type: z.literal('sha-256'),
    hash: z.string().regex(/^[0-9a-f]{2}(:[0-9a-f]{2}){31}$/i),
  }),
  tracks: z
    .array(trackSchema)
    .min(1)
    .refine((tracks) => new Set(tracks.map((track) => track.mid)).size === tracks.length),
});

/** Reduces an SDP offer to validated fields, so that no client text reaches the native parser. */
export function parseOffer(sdp, role) {
  const { media, fingerprint } = sdpTransform.parse(sdp);
  const unusedNames = new Map(Object.entries(structuredClone(TRACK_NAMES[role])));
  const { success, data } = offerSchema.safeParse({
    iceUfrag: findAttribute(sdp, 'ice-ufrag'),
    icePwd: findAttribute(sdp, 'ice-pwd'),
    fingerprint: fingerprint ?? media[0]?.fingerprint,
    tracks: media.map(({ type, mid = '', rtp, ssrcs }) => ({
      name: unusedNames.get(type)?.shift(),
      kind: type,
      mid: String(mid),
      payloadType: rtp.find(({ codec }) => String(codec).toLowerCase() === CODEC_NAMES[type])
        ?.payload,
      ssrc: ssrcs?.[0].id,
    })),
  });
  const hasRequiredSsrcs = role === 'viewer' || data?.tracks.every((track) => track.ssrc);
  if (!success || !hasRequiredSsrcs)
    throw new ValidationError('This browser cannot connect to a live class.');
  return data;
}
