import {listMediaRows} from '../storage/references';

/** Returns one row for each media file, ordered by id, which is their order in a backup file. */
export const listMediaFiles = state => {
  const rowsById = new Map(listMediaRows(state).map(row => [row.id, row]));
  return [...rowsById.keys()].sort().map(id => rowsById.get(id));
};

export const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));

/** Returns `state` without the rows in the set `mediaIds`, and without the covers that use them. */
export const omitMedia = (state, mediaIds) =>
  mediaIds.size === 0
    ? state
    : {
        ...state,
        moments: mapValues(state.moments, moments =>
          moments.map(moment => ({
            ...moment,
            media: moment.media.filter(row => !mediaIds.has(row.id)),
          })),
        ),
        connections: mapValues(state.connections, connection =>
          mediaIds.has(connection.picture?.id) ? {...connection, picture: null} : connection,
        ),
        books: Object.fromEntries(
          Object.entries(state.books).filter(([, book]) => !mediaIds.has(book.coverMediaId)),
        ),
      };
