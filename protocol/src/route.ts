import type { z } from 'zod';

/** `session` and `link` need `Authorization: Bearer`, with a session's token or a link's pass. */
export type Access = 'public' | 'session' | 'link';

/**
 * One call. `input` is the query of a GET and the JSON body of a POST. Where `frame` names a
 * direction, that side travels as a frame: its JSON, then sealed content.
 */
export interface Route<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
  Who extends Access = Access,
> {
  method: 'GET' | 'POST';
  path: `/api/${string}`;
  summary: string;
  access: Who;
  input: Input;
  output: Output;
  frame?: 'request' | 'reply';
}

export type InputOf<R extends Route> = z.output<R['input']>;
export type OutputOf<R extends Route> = z.output<R['output']>;

export function route<Input extends z.ZodType, Output extends z.ZodType, Who extends Access>(
  definition: Route<Input, Output, Who>,
): Route<Input, Output, Who> {
  return definition;
}
