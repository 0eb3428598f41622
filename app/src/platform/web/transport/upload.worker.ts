import type { HttpReply, HttpRequest } from '@keepsake/core/ports/transport';
import { expose } from '../rpc';
import { REDIRECTED, untilStalled } from './exchange';

export interface Upload extends Pick<HttpRequest, 'url' | 'method' | 'headers'> {
  id: number;
  bytes: ArrayBuffer;
  stallMs: number;
}

/**
 * `fetch` reports nothing while it sends, so it cannot tell a slow link from a dead one. This can,
 * but it cannot refuse a redirect either. So it carries only sealed content, and believes only a
 * reply from the address that it asked.
 */
function send(upload: Upload, signal: AbortSignal, moved: () => void): Promise<HttpReply> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(upload.method, upload.url);
    xhr.responseType = 'arraybuffer';
    for (const [name, value] of Object.entries(upload.headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = xhr.onprogress = moved;
    xhr.onerror = xhr.onabort = ({ type }) => reject(new Error(type));
    xhr.onload = () =>
      resolve(
        xhr.responseURL === new URL(upload.url).href
          ? { status: xhr.status, body: new Uint8Array(xhr.response as ArrayBuffer) }
          : REDIRECTED,
      );
    signal.addEventListener('abort', () => xhr.abort());
    // A buffer would be copied several times on its way to the network, and a Blob is streamed.
    xhr.send(new Blob([upload.bytes]));
    upload.bytes.transfer?.(0);
  });
}

const underWay = new Map<number, AbortController>();

const tasks = {
  send(upload: Upload) {
    const stop = new AbortController();
    underWay.set(upload.id, stop);
    return untilStalled(upload.stallMs, stop.signal, (...watch) => send(upload, ...watch)).finally(
      () => underWay.delete(upload.id),
    );
  },
  cancel: (id: number) => underWay.get(id)?.abort(),
};

export type UploadTasks = typeof tasks;
expose(tasks);
