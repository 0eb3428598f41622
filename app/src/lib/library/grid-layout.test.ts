import { layOut, measureGrid, rowAtHeight, rowOfTile, yearStarts, zoomRange } from './grid-layout';

const dayBefore = (days: number) =>
  new Date(Date.UTC(2024, 0, 3 - days)).toISOString().slice(0, 10);
const library = (counts: number[], step = 1) =>
  counts.map((count, at) => ({ day: dayBefore(at * step), count }));

const counts = Array.from({ length: 60 }, (_, at) => 1 + (((at * at * 7) % 31) >> (at % 4)));

test.each([
  [280, zoomRange.max],
  [320, 0],
  [390, zoomRange.min],
  [940, 0],
  [2600, -1],
])(
  '%d wide at zoom %d, every item has one square under its day and can be found again',
  (width, zoom) => {
    const days = library(counts);
    const metrics = measureGrid(width, zoom, 1);
    const { rows } = layOut(days, metrics);
    const squares = rows.flatMap(({ kind, runs }, row) =>
      kind === 'headings'
        ? []
        : runs.flatMap((run) =>
            Array.from({ length: run.count }, (_, place) => ({
              row,
              day: run.day,
              offset: run.offset + place,
              index: run.index + place,
              column: run.column + place,
            })),
          ),
    );
    expect(squares.map(({ day, offset }) => `${day} ${offset}`)).toEqual(
      days.flatMap(({ day, count }) =>
        Array.from({ length: count }, (_, offset) => `${day} ${offset}`),
      ),
    );
    expect(
      squares.filter(({ index, column }, at) => index !== at || column >= metrics.columns),
    ).toEqual([]);
    expect(new Set(squares.map(({ row, column }) => `${row} ${column}`)).size).toBe(squares.length);
    expect(squares.filter((square) => rowOfTile(rows, square) !== square.row)).toEqual([]);
    expect(rows.filter(({ top }, row) => rowAtHeight(rows, top + 1) !== row)).toEqual([]);
  },
);

test('small days share a row, and a large one starts its own', () => {
  const { rows } = layOut(library([1, 2, 4, 1]), measureGrid(390, 0, 1));
  const tiles = rows.filter(({ kind }) => kind === 'tiles');
  expect(tiles.map(({ runs }) => runs.map(({ count }) => count))).toEqual([[1, 2], [3], [1], [1]]);
});

test('each zoom step changes the columns on a phone', () => {
  expect([-2, -1, 0, 1, 2].map((zoom) => measureGrid(390, zoom, 1).columns)).toEqual([
    6, 4, 3, 2, 1,
  ]);
});

test('the scrubber knows where each year begins, also in the middle of a row', () => {
  const { rows } = layOut(library([1, 1, 9, 1], 200), measureGrid(390, 0, 1));
  expect(yearStarts(rows)).toEqual([
    { year: '2024', row: 0 },
    { year: '2023', row: 0 },
    { year: '2022', row: 2 },
  ]);
});
