import {createSlice} from '@reduxjs/toolkit';

export const placesSlice = createSlice({
  name: 'places',
  initialState: {},
  reducers: {
    placeSaved: (places, {payload: place}) => {
      places[place.id] = place;
    },
    placesDeleted: (places, {payload: placeIds}) => {
      placeIds.forEach(placeId => delete places[placeId]);
    },
  },
});

export const {placeSaved, placesDeleted} = placesSlice.actions;
