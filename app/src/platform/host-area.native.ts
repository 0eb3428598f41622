import type { Area } from '../navigation/types';

/** What the host itself adds to the shell. */
export const hostArea: Area = {};
