import {createSlice} from '@reduxjs/toolkit';
import {getMomentMonthKey} from '../../domain/moments';
import {momentSaved, momentsRemoved} from '../moments/slice';

/** Clears the cover if it was a photo of `previousMoment`, and `moment` took it out of the book. */
const clearLostCover = (books, previousMoment, moment) => {
  if (previousMoment.media.length === 0) {
    return;
  }
  const monthKey = getMomentMonthKey(previousMoment);
  const holdsCover = ({media}) => media.some(row => row.id === books[monthKey]?.coverMediaId);
  const isCoverKept = moment && holdsCover(moment) && getMomentMonthKey(moment) === monthKey;
  if (holdsCover(previousMoment) && !isCoverKept) {
    delete books[monthKey];
  }
};

export const booksSlice = createSlice({
  name: 'books',
  initialState: {},
  reducers: {
    coverChosen: (books, {payload: {monthKey, mediaId}}) => {
      books[monthKey] = {coverMediaId: mediaId};
    },
    coverReset: (books, {payload: monthKey}) => {
      delete books[monthKey];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(momentSaved, (books, {payload: {moment, previousMoment}}) => {
        if (previousMoment) {
          clearLostCover(books, previousMoment, moment);
        }
      })
      .addCase(momentsRemoved, (books, {payload: moments}) => {
        moments.forEach(moment => clearLostCover(books, moment, null));
      });
  },
});

export const {coverChosen, coverReset} = booksSlice.actions;
