import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

/** A day's heading. The weekday is left out where there is no room for it. */
export function dayLabel(
  t: TFunction<'gallery'>,
  day: string,
  roomy: boolean,
  now = dayjs(),
): string {
  const date = dayjs(day);
  if (date.isSame(now, 'day')) return t('today');
  if (date.isSame(now.subtract(1, 'day'), 'day')) return t('yesterday');
  const year = date.isSame(now, 'year') ? 'thisYear' : 'otherYear';
  return date.format(t(`dateFormat.${year}.${roomy ? 'roomy' : 'tight'}`));
}
