import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { UPRIGHT, quarters, quartersIn, storedAs } from '@keepsake/core/media/testing/pictures';
import type { Locator, Page } from '@playwright/test';
import { noise } from '../testing/files.ts';
import { hasMedia, mediaDir } from '../testing/media.ts';
import { press, signUp } from './support/account.ts';
import { expect, expectAccessible, pickFiles, test } from './support/index.ts';

const file = (name: string, buffer: Buffer) => ({
  name,
  buffer,
  mimeType: 'application/octet-stream',
});
const sample = (name: string) => file(name, readFileSync(join(mediaDir, 'formats', name)));
const tile = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(` ${name}(, [\\d:]+)?$`) });
const shown = (page: Page, name: string) => page.getByRole('img', { name, exact: true });
const widthOf = async (picture: Locator) => Math.round((await picture.boundingBox())!.width);
const videoState = (page: Page) =>
  page
    .locator('video')
    .evaluate(({ currentTime, paused }: HTMLVideoElement) => ({ currentTime, paused }));

async function start(page: Page, files: Parameters<typeof pickFiles>[2], items: number) {
  await signUp(page);
  await pickFiles(page, () => press(page, 'Add photos'), files);
  await expect(page.getByText(new RegExp(`^${items} items? backed up`))).toBeVisible();
}

/** `1.jpg` is the newest. */
function photos(count: number) {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const exif = {
        IFD0: { Make: 'Acme', Model: 'One', ImageDescription: '<b>Harbour</b>' },
        IFD2: { DateTimeOriginal: `2022:10:0${9 - index} 23:30:00`, OffsetTimeOriginal: '+13:00' },
        IFD3: {
          GPSLatitudeRef: 'S',
          GPSLatitude: '36/1 30/1 0/1',
          GPSLongitudeRef: 'E',
          GPSLongitude: '174/1 45/1 0/1',
        },
      };
      return file(`${index + 1}.jpg`, await quarters(1200, 800).withExif(exif).jpeg().toBuffer());
    }),
  );
}

test('the keyboard pages, zooms, shows info and deletes', async ({ page }) => {
  await start(page, await photos(3), 3);
  await tile(page, '1.jpg').click();
  await expect(shown(page, '1.jpg')).toHaveJSProperty('naturalWidth', 1200);
  // The neighbour is decrypted before it is asked for.
  await expect(page.locator('img[alt="2.jpg"]')).toHaveJSProperty('naturalWidth', 1200);
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('group', { name: '2.jpg, 2 of 3' })).toBeVisible();
  await expect(page.getByRole('heading', { name: '8 October 2022' })).toBeVisible();

  const whole = await widthOf(shown(page, '2.jpg'));
  await page.keyboard.press('+');
  await expect.poll(() => widthOf(shown(page, '2.jpg'))).toBe(Math.round(whole * 1.6));
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('ArrowLeft');
  await expect.poll(() => widthOf(shown(page, '2.jpg'))).toBe(whole);
  await expectAccessible(page);

  await page.keyboard.press('i');
  const info = page.getByRole('dialog');
  for (const text of [
    '<b>Harbour</b>',
    'Saturday 8 October 2022, 23:30 (UTC+13:00)',
    '36.50000° S, 174.75000° E',
    'Acme One',
    '1200 × 800',
  ]) {
    await expect(info).toContainText(text);
  }
  await press(page, 'See what the server holds');
  await expect(info.getByRole('group', { name: 'Your file' })).toContainText('ff d8 ff e1');
  await expect(info.getByRole('group', { name: 'On the server' })).toContainText(
    /([0-9a-f]{2}\s){47}/,
  );
  await expect(info.getByRole('group', { name: 'On the server' })).not.toContainText('Exif');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(info).toBeHidden();

  await expect(page).toHaveURL(/index=1/);
  await page.reload();
  await expect(shown(page, '2.jpg')).toBeVisible();
  await page.keyboard.press('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('group', { name: '3.jpg, 2 of 2' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(tile(page, '3.jpg')).toBeVisible();
});

test('fingers swipe, pinch, double-tap and close @phone', async ({ page }) => {
  await start(page, await photos(2), 2);
  await tile(page, '1.jpg').click();
  await expect(shown(page, '1.jpg')).toBeVisible();
  const session = await page.context().newCDPSession(page);
  /** Each finger is `[fromX, fromY, toX, toY]`. */
  async function drag(...fingers: [number, number, number, number][]) {
    for (let step = 0; step <= 8; step++) {
      const touchPoints = fingers.map(([x, y, toX, toY], id) => ({
        id,
        x: x + ((toX - x) * step) / 8,
        y: y + ((toY - y) * step) / 8,
      }));
      await session.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await drag([320, 330, 60, 330]);
  const picture = shown(page, '2.jpg');
  await expect.poll(async () => (await picture.boundingBox())?.x).toBe(0);

  await drag([160, 330, 60, 330], [210, 330, 310, 330]);
  await expect.poll(() => widthOf(picture)).toBeGreaterThan(600);
  await drag([60, 330, 320, 330]);
  await expect(page.getByRole('group', { name: '2.jpg, 2 of 2' })).toBeVisible();
  await page.mouse.dblclick(180, 330);
  await expect.poll(() => widthOf(picture)).toBe(375);

  await page.mouse.click(180, 200);
  await expect(page.getByRole('button', { name: 'Info' })).toBeHidden();
  await drag([180, 500, 180, 200]);
  await expect(page.getByRole('dialog')).toContainText('Acme One');
  await press(page, 'Close');
  await drag([180, 200, 180, 500]);
  await expect(tile(page, '2.jpg')).toBeVisible();
});

test('every orientation is upright, a TIFF shows, and what cannot be played downloads', async ({
  page,
}) => {
  const turns = [1, 2, 3, 4, 5, 6, 7, 8];
  const turned = async (orientation: number) =>
    file(
      `${orientation}.jpg`,
      await (await storedAs(orientation)).withMetadata({ orientation }).jpeg().toBuffer(),
    );
  const video = file('old.wmv', noise('wmv', 5000));
  const tiff = file('scan.tif', await quarters().tiff({ compression: 'lzw' }).toBuffer());
  await start(page, [...(await Promise.all(turns.map(turned))), video, tiff], 10);
  for (const orientation of turns) {
    const picture = tile(page, `${orientation}.jpg`).locator('img[src^="blob:"]');
    const drawn = await picture.evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.naturalWidth,
        height: image.naturalHeight,
      });
      canvas.getContext('2d')!.drawImage(image, 0, 0);
      return canvas.toDataURL().split(',')[1]!;
    });
    expect(await quartersIn(Buffer.from(drawn, 'base64')), `orientation ${orientation}`).toBe(
      UPRIGHT,
    );
  }

  await tile(page, 'scan.tif').click();
  await expect(shown(page, 'scan.tif')).toHaveJSProperty('naturalWidth', 120);
  await press(page, 'Back');
  await tile(page, 'old.wmv').click();
  await expect(page.getByText("This video can't be played here")).toBeVisible();
  await expectAccessible(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download the original'),
  ]);
  expect(readFileSync(await download.path())).toEqual(video.buffer);
});

test('a video starts and seeks without fetching all of itself', async ({
  page,
  server,
}, testInfo) => {
  const path = testInfo.outputPath('long.mp4');
  // Noise does not compress, so 48 frames come to about 64 MB.
  const frames = noise('video', 48 * 1280 * 720 * 1.5);
  const input = '-loglevel error -f rawvideo -pix_fmt yuv420p -s 1280x720 -r 1/5 -i -';
  const output = '-c:v libx264 -preset ultrafast -qp 1 -g 1';
  execFileSync('ffmpeg', [...`${input} ${output}`.split(' '), path], { input: frames });
  await start(page, [path], 1);
  await expect(tile(page, 'long.mp4').locator('img[src^="blob:"]')).toBeVisible();
  // The picked file is forgotten here, so the video has to come from the server.
  await page.reload();

  let fetched = 0;
  page.context().on('response', (response) => {
    if (response.url().startsWith(`${server.url}/api`))
      fetched += Number(response.headers()['content-length'] ?? 0);
  });
  await tile(page, 'long.mp4').click();
  await press(page, 'Pause');
  const slider = page.getByRole('slider');
  const { width } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * 0.95, y: 20 } });
  await expect(page.locator('video')).toHaveJSProperty('seeking', false);
  expect((await videoState(page)).currentTime).toBeGreaterThan(220);
  expect(fetched).toBeGreaterThan(0);
  expect(fetched).toBeLessThan(statSync(path).size * 0.7);
});

test('a HEIC and a RAW file show, and a live photo plays while pressed', async ({ page }) => {
  test.skip(!hasMedia, 'The real media files are not here');
  await start(page, ['train.jpg', 'train.mov', 'IMG_2927.HEIC', 'canon_eos_6d.dng'].map(sample), 3);
  await expect(tile(page, 'IMG_2927.HEIC').locator('img[src^="blob:"]')).toHaveJSProperty(
    'naturalWidth',
    400,
  );
  await tile(page, 'train.jpg').click();
  await expect(page.getByRole('button', { name: 'Play the live photo' })).toBeVisible();
  expect(await videoState(page)).toEqual({ currentTime: 0, paused: true });
  await page.mouse.move(600, 400);
  await page.mouse.down();
  await expect.poll(async () => (await videoState(page)).currentTime).toBeGreaterThan(0);
  await page.mouse.up();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);

  await press(page, 'Next');
  await expect(shown(page, 'IMG_2927.HEIC')).toHaveJSProperty('naturalHeight', 4032);
  await press(page, 'Next');
  await expect(shown(page, 'canon_eos_6d.dng')).toHaveJSProperty('naturalWidth', 1024);
});
