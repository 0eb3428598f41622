import { decode, isBlurhashValid } from 'blurhash';
import { useLayoutEffect, useRef, type CSSProperties, type ReactElement } from 'react';

// The browser smooths these few pixels as it stretches them.
const SIDE = 8;

export function Blur({ blurhash }: { blurhash: string }): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    const image = new ImageData(SIDE, SIDE);
    if (isBlurhashValid(blurhash).result) image.data.set(decode(blurhash, SIDE, SIDE));
    // This option keeps so small a canvas off the GPU, where each would be a layer of its own.
    canvas.current?.getContext('2d', { willReadFrequently: true })?.putImageData(image, 0, 0);
  }, [blurhash]);
  return <canvas ref={canvas} width={SIDE} height={SIDE} style={fill} aria-hidden />;
}

const fill: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
