import dayjs from 'dayjs';

export function timeLabel(instant: number): string {
  return dayjs(instant).format('D MMM YYYY, HH:mm');
}

export function hostOf(serverUrl: string): string {
  return new URL(serverUrl).host;
}
