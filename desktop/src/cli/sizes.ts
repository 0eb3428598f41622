import bytes from 'bytes';

/** In powers of 1,024: `1.5 GB`. */
export function formatSize(byteCount: number): string {
  return bytes.format(byteCount, { decimalPlaces: 1, unitSeparator: ' ' }) ?? '';
}

export function formatDuration(seconds: number): string {
  if (seconds < 90) return `${Math.ceil(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 90 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
