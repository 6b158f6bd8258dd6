import {constrainZoom, NO_ZOOM, zoomAround} from '../../../src/views/media/viewer/zoom';

const FRAME_SIZE = {width: 400, height: 600};
const LANDSCAPE_SIZE = {width: 2000, height: 1000};

test('keeps the content under the focus in place', () => {
  expect(zoomAround(NO_ZOOM, 2, {x: 300, y: 300}, FRAME_SIZE)).toEqual({scale: 2, x: -100, y: 0});
});

test.each([
  [0.2, 1],
  [9, 4],
])('limits the scale %d to %d', (scale, expectedScale) => {
  expect(zoomAround(NO_ZOOM, scale, {x: 0, y: 0}, FRAME_SIZE).scale).toBe(expectedScale);
});

test('stops a drag at the edge of the photo, and centers the axis that fits', () => {
  const zoom = constrainZoom({scale: 2, x: -900, y: 900}, LANDSCAPE_SIZE, FRAME_SIZE);
  expect(zoom).toEqual({scale: 2, x: -200, y: 0});
});
