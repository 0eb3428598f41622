import { parentPort } from 'node:worker_threads';
import { heicPixels } from '@keepsake/core/previews/heic';
import heicDecode from 'heic-decode';

// libheif prints its complaints, which would land in a command's output.
console.log = () => undefined;

parentPort!.on('message', (bytes: Uint8Array) => {
  void heicPixels(heicDecode, bytes)
    .catch(() => null)
    .then((pixels) => parentPort!.postMessage(pixels, pixels ? [pixels.data.buffer] : []));
});
