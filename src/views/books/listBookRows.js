import {formatNumber} from '../../domain/format';
import {PHOTO_COLUMN_COUNT} from './PhotoRow';
import {splitIntoRows} from './splitIntoRows';

// Keeps places and notes within reach in a month of hundreds of photos.
const COLLAPSED_PHOTO_COUNT = 9;

const createSection = (title, count, rows) =>
  rows.length > 0
    ? [
        {type: 'label', key: title, title: count > 0 ? `${title} · ${formatNumber(count)}` : title},
        ...rows,
      ]
    : [];

const listPhotoRows = (photos, isExpanded) => {
  const shownPhotos = isExpanded ? photos : photos.slice(0, COLLAPSED_PHOTO_COUNT);
  const rows = splitIntoRows(shownPhotos, PHOTO_COLUMN_COUNT).map(items => ({
    type: 'photos',
    key: items[0].media.id,
    photos: items,
  }));
  return shownPhotos.length < photos.length
    ? [...rows, {type: 'expand', key: 'expand', photoCount: photos.length}]
    : rows;
};

const listPlaceRows = ({places, unnamedPlace}) =>
  [...places, ...(unnamedPlace ? [{...unnamedPlace, name: 'Not named yet'}] : [])].map(place => ({
    type: 'place',
    key: place.placeId ?? 'unnamed',
    place,
  }));

/** Returns the rows below a book's overview, for BookRow. */
export const listBookRows = (book, arePhotosExpanded) => {
  const {photos, places, noteMoments} = book;
  const noteRows = noteMoments.map(moment => ({type: 'note', key: moment.id, moment}));
  const rows = [
    ...createSection('Photos', photos.length, listPhotoRows(photos, arePhotosExpanded)),
    ...createSection('Places', places.length, listPlaceRows(book)),
    ...createSection('Notes', noteMoments.length, noteRows),
  ];
  return rows.length > 0 ? rows : [{type: 'hint', key: 'hint'}];
};
