import type { ErrorCode } from '@keepsake/protocol';

/** Failures that say nothing about the work in hand, and would meet any other call too. */
export const OUT_OF_REACH: ErrorCode[] = ['offline', 'certificate', 'unauthorized', 'cancelled'];
