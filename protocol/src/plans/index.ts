export * from './deletion.ts';
export * from './family.ts';
export * from './plans.ts';
