import type { z } from 'zod';

/**
 * One call. `input` is the query of a GET and the JSON body of a POST. Where `frame` names a
 * direction, that side travels as a frame: its JSON, then sealed content.
 */
export interface Route<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST';
  path: `/api/${string}`;
  summary: string;
  /** `session` needs `Authorization: Bearer <token>`. */
  access: 'public' | 'session';
  input: Input;
  output: Output;
  frame?: 'request' | 'reply';
}

export type InputOf<R extends Route> = z.output<R['input']>;
export type OutputOf<R extends Route> = z.output<R['output']>;

export function route<Input extends z.ZodType, Output extends z.ZodType>(
  definition: Route<Input, Output>,
): Route<Input, Output> {
  return definition;
}
