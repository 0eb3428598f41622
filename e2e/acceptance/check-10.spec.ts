import { labelled, sceneCategories } from '../../core/src/search/testing/labels.ts';
import { hasMedia, samples } from '../../testing/media.ts';
import { hasModels, serveModels } from '../../testing/models.ts';
import { field, press, signUp } from '../support/account.ts';
import { addPhotos, tile } from '../support/gallery.ts';
import { expect, expectAccessible, test } from '../support/index.ts';

const PHOTOS = 50;
const INDEXING_MS = 400_000;

test.skip(!hasMedia || !hasModels, 'It needs the test media, and `node testing/fetch-models.ts`.');

test('check 10: among 50 indexed photos, "beach" finds the beach with networking off', async ({
  page,
  context,
  server,
}) => {
  test.setTimeout(2 * INDEXING_MS);
  serveModels(server.dataDir);
  const others = samples('formats')
    .filter(({ mime }) => /jpeg|png|webp|gif/.test(mime))
    .sort((a, b) => a.bytes - b.bytes);
  const files = [...labelled('scenes'), ...labelled('faces'), ...others].map(({ file }) => file);
  expect(files.length).toBeGreaterThanOrEqual(PHOTOS);
  await signUp(page);
  await addPhotos(page, files.slice(0, PHOTOS));

  await page.getByRole('tab', { name: 'Search' }).click();
  await press(page, 'Download models');
  await expect(page.getByText(/^Indexing \d+ of \d+$/)).toBeVisible({ timeout: INDEXING_MS });
  await expect(page.getByText(`${PHOTOS} photos indexed`)).toBeVisible({ timeout: INDEXING_MS });

  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await context.setOffline(true);
  await page.reload();
  await press(page, 'beach');
  const categories = sceneCategories();
  for (const { name } of categories.get('beach')!)
    await expect(tile(page, `Photo ${name}`)).toBeVisible();
  await expect(tile(page, `Photo ${categories.get('cat')![0]!.name}`)).toBeHidden();
  await expectAccessible(page);

  await field(page, 'Search your photos').fill('a tax form');
  await expect(page.getByText('No matches')).toBeVisible();

  await press(page, 'Clear the search');
  await press(page, 'See all people');
  await page
    .getByRole('button', { name: /^Unnamed person, / })
    .first()
    .click();
  await press(page, 'Name this person');
  await field(page, 'Name').fill('Ada');
  await press(page, 'Save');
  await press(page, 'Merge with another person');
  await page
    .getByRole('button', { name: /^Unnamed person, / })
    .first()
    .click();
  await press(page, 'Merge');
  await expect(page.getByRole('heading', { name: 'Ada' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open photo 4' })).toBeVisible();
  const faces = page.getByRole('button', { name: /^Open photo/ });
  const merged = await faces.count();
  await press(page, 'Remove face 1');
  await press(page, 'Remove');
  await expect(faces).toHaveCount(merged - 1);
  await expectAccessible(page);
});
