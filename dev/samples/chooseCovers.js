import {listPhotos} from '../../src/domain/moments';

/**
 * Returns the `books` state in which each month has its least recently used scene as the cover.
 * `files` holds the same Blob for every photo of a scene.
 */
export const chooseCovers = (momentsByMonth, files) => {
  const books = {};
  const coverBlobs = [];
  const getLastUseIndex = photo => coverBlobs.lastIndexOf(files[photo.fileName]);
  for (const monthKey of Object.keys(momentsByMonth).sort().reverse()) {
    const [cover] = momentsByMonth[monthKey]
      .flatMap(listPhotos)
      .sort((first, second) => getLastUseIndex(first) - getLastUseIndex(second));
    if (cover) {
      books[monthKey] = {coverMediaId: cover.id};
      coverBlobs.push(files[cover.fileName]);
    }
  }
  return books;
};
