import { createGalleryRows } from '../../../models/galleryRows';

const LAYOUT = { columnCount: 3, dayRowHeight: 48, tileRowHeight: 130 };

function createRows(localTimes) {
  const photos = localTimes.map((time) => ({ capturedAt: new Date(time).toISOString() }));
  return createGalleryRows(photos, LAYOUT);
}

test('starts a new group at local midnight', () => {
  const rows = createRows(['2027-01-03T00:01', '2027-01-02T23:59']);

  expect(rows.map((row) => row.type)).toEqual(['day', 'tiles', 'day', 'tiles']);
});

test('wraps a day after columnCount photos', () => {
  const [, ...tileRows] = createRows(Array(4).fill('2027-01-03T12:00'));

  expect(tileRows.map((row) => row.photos.length)).toEqual([3, 1]);
});

test('places each row at the sum of the heights above it', () => {
  const rows = createRows(Array(4).fill('2027-01-03T12:00'));

  expect(rows.map((row) => row.offset)).toEqual([0, 48, 178]);
});
