function getLocalDayKey(iso) {
  const date = new Date(iso);
  return `${date.getFullYear()}-${date.getMonth()}-${date.getDate()}`;
}

function groupByDay(photos) {
  const photosByDay = new Map();
  for (const photo of photos) {
    const dayKey = getLocalDayKey(photo.capturedAt);
    if (!photosByDay.has(dayKey)) photosByDay.set(dayKey, []);
    photosByDay.get(dayKey).push(photo);
  }
  return photosByDay;
}

/**
 * Lays photos out as `{ key, type, photos, offset, height }` rows: for each local day, a 'day'
 * row that holds all of its photos, then 'tiles' rows of at most `columnCount` photos.
 */
export function createGalleryRows(photos, { columnCount, dayRowHeight, tileRowHeight }) {
  const rows = [];
  let offset = 0;
  function appendRow(row) {
    rows.push({ ...row, offset });
    offset += row.height;
  }

  for (const [dayKey, dayPhotos] of groupByDay(photos)) {
    appendRow({ key: dayKey, type: 'day', photos: dayPhotos, height: dayRowHeight });
    for (let index = 0; index < dayPhotos.length; index += columnCount) {
      const rowPhotos = dayPhotos.slice(index, index + columnCount);
      appendRow({
        key: `${dayKey}/${index}`,
        type: 'tiles',
        photos: rowPhotos,
        height: tileRowHeight,
      });
    }
  }
  return rows;
}
