export * from './guest.ts';
export * from './limits.ts';
export * from './owner.ts';
