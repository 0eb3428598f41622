export { KeepsakeError, codeOf, type ErrorCode, type ErrorDetails } from '@keepsake/protocol';
export type * from './account/api.ts';
export type * from './backup/api.ts';
export type * from './client.ts';
export { createEngine } from './engine.ts';
export type { ClientEvent, EventPayloads, Topic } from './events.ts';
export type * from './export/api.ts';
export type * from './library/api.ts';
export type * from './previews/api.ts';
