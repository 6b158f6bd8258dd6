import {Buffer} from 'buffer';

// A stand-in clip file holds only its duration.
export const encodeClip = durationMs => Buffer.from(JSON.stringify({durationMs}));

export const decodeClipDurationMs = bytes => JSON.parse(Buffer.from(bytes).toString()).durationMs;

/** Returns a level from 0 to 1 that rises and falls like syllables within phrases. */
export const getSyntheticLevel = timeMs =>
  0.1 + 0.85 * Math.abs(Math.sin(timeMs / 137)) * (0.6 + 0.4 * Math.sin(timeMs / 590));
