import { KeepsakeError, serverErrors, type ServerErrorCode } from '@keepsake/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

/** Reads a client's input, or refuses it with the name of the first field that is wrong. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const field = z.core.toDotPath(parsed.error.issues[0]!.path).slice(0, 100);
  throw new KeepsakeError('bad_request', field ? { field } : {});
}

const STORAGE_FAULTS = /^(ENOSPC|EDQUOT|EROFS|EIO|SQLITE_FULL|SQLITE_IOERR.*|53100)$/;

function codeFor(error: unknown): ServerErrorCode {
  if (error instanceof KeepsakeError) {
    return error.code in serverErrors ? (error.code as ServerErrorCode) : 'internal';
  }
  const { statusCode = 500, code = '' } = error as { statusCode?: number; code?: string };
  if (STORAGE_FAULTS.test(code)) return 'storage_unavailable';
  if (statusCode === 404) return 'not_found';
  if (statusCode === 413) return 'request_too_large';
  return statusCode < 500 ? 'bad_request' : 'internal';
}

/** Gives every failure the protocol's shape. What went wrong inside stays in the log. */
export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const code = codeFor(error);
  const status = serverErrors[code];
  if (status >= 500) request.log.error({ err: error }, code);
  const details = error instanceof KeepsakeError ? error.details : {};
  if (details.retryAfterSeconds) void reply.header('retry-after', details.retryAfterSeconds);
  void reply.code(status).type('application/json').send({ error: code, details });
}
