import type { ErrorCode } from '@keepsake/protocol';

/** What each kind of queued action carries. A feature adds its own by augmenting this interface. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ActionKinds {}

export type ActionKind = keyof ActionKinds;

export type Action<Kind extends ActionKind = ActionKind> = {
  [K in Kind]: { id: string; kind: K; data: ActionKinds[K] };
}[Kind];

declare module '../events.ts' {
  interface EventPayloads {
    /** The server refused an action, and it has been undone on this device. */
    actionRefused: { kind: ActionKind; error: ErrorCode };
  }
}
