export * from './addresses.ts';
export * from './comments.ts';
export * from './members.ts';
