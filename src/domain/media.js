import {listClips, listPhotos} from './moments';

export const MAX_PHOTO_COUNT = 20;
export const MAX_PHOTO_SIDE_PX = 2560;
export const MAX_CLIP_COUNT = 5;
export const MAX_CLIP_DURATION_MS = 10_000;

/** How many more rows of `kind`, 'photo' or 'clip', the moment can take. */
export const countFreeSlots = (moment, kind) =>
  kind === 'photo'
    ? MAX_PHOTO_COUNT - listPhotos(moment).length
    : MAX_CLIP_COUNT - listClips(moment).length;

/** Returns `count` levels, each the peak of its share of `levels`. */
export const resampleLevels = (levels, count) =>
  Array.from({length: count}, (unused, index) => {
    const startIndex = Math.floor((index * levels.length) / count);
    const endIndex = Math.ceil(((index + 1) * levels.length) / count);
    return Math.max(0, ...levels.slice(startIndex, endIndex));
  });
