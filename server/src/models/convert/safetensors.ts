import { closeSync, openSync, readSync } from 'node:fs';
import type { Weights } from './graph.ts';

export type Checkpoint = (name: string) => Weights;

type Header = Record<string, { dtype: string; shape: number[]; data_offsets: [number, number] }>;

/** Lends `use` the file's tensors, each read only when it is asked for. */
export function withSafetensors<T>(path: string, use: (checkpoint: Checkpoint) => T): T {
  const file = openSync(path, 'r');
  function read(position: number, length: number): Buffer {
    const bytes = Buffer.alloc(length);
    if (readSync(file, bytes, { position }) < length) throw new Error(`${path} is cut short`);
    return bytes;
  }
  try {
    const headerBytes = Number(read(0, 8).readBigUInt64LE());
    const header = JSON.parse(read(8, headerBytes).toString()) as Header;
    return use((name) => {
      const entry = header[name];
      if (entry?.dtype !== 'F32') throw new Error(`${path} has no 32-bit tensor ${name}`);
      const [start, end] = entry.data_offsets;
      const { buffer } = read(8 + headerBytes + start, end - start);
      return { data: new Float32Array(buffer), shape: entry.shape };
    });
  } finally {
    closeSync(file);
  }
}
