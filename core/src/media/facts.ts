import { z } from 'zod';

/** When a picture was taken, as a clock on the wall there showed it. */
export const captureTime = z.looseObject({
  /** `YYYY-MM-DDTHH:mm:ss`. The gallery groups by its day, wherever the viewer is. */
  local: z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/),
  /** `+HH:mm`, where known. */
  offset: z
    .string()
    .regex(/^[+-]\d\d:\d\d$/)
    .optional(),
  /** The source gave only an instant, so `offset` is that of the device that backed it up. */
  zoneGuessed: z.boolean().optional(),
  /** `tag`, `library`, `name` or `file`, in falling order of trust. */
  source: z.string(),
});
export type CaptureTime = z.output<typeof captureTime>;

/** What a photo or video says about itself. Absent means unknown. */
export const mediaFacts = z.looseObject({
  kind: z.enum(['image', 'video']),
  mime: z.string(),
  taken: captureTime,
  lat: z.number().min(-90).max(90).optional(),
  lng: z.number().min(-180).max(180).optional(),
  camera: z.string().optional(),
  /** As shown, after any rotation. */
  width: z.number().optional(),
  height: z.number().optional(),
  durationSeconds: z.number().optional(),
  /** Apple's content identifier, which the two halves of a live photo share. */
  liveId: z.string().optional(),
  caption: z.string().optional(),
});
export type MediaFacts = z.output<typeof mediaFacts>;

/** What a device library or an import's record knows about a file. */
export interface MediaHints {
  kind?: 'image' | 'video';
  /** Milliseconds since 1970, UTC. */
  takenAt?: number;
  /** A wall-clock time that another library has settled. It goes ahead of `takenAt`. */
  taken?: { local: string; offset?: string };
  lat?: number;
  lng?: number;
}
