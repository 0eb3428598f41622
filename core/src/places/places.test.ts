import { expect, test } from 'vitest';
import { placeAt } from './places.ts';

test('a district can be found by its city and its country', async () => {
  expect((await placeAt(38.6995, -9.2077))?.names).toEqual(
    expect.arrayContaining(['Lisbon', 'Portugal']),
  );
  expect((await placeAt(-33.8557, 151.2104))?.label).toMatch(/Sydney, Australia$/);
});

test('far from a town there is only the region, and at sea nothing', async () => {
  expect((await placeAt(37.7461, -119.5331))?.label).toBe('California, United States');
  expect(await placeAt(0, -30)).toBeNull();
  expect(await placeAt(90, 180)).toBeNull();
});

test('a town is found across the 180th meridian', async () => {
  expect((await placeAt(-16.5, -179.99))?.label).toMatch(/Fiji$/);
});
