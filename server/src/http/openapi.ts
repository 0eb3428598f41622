import { FRAME_TYPE, errorReply, type Route } from '@keepsake/protocol';
import { z } from 'zod';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema: _dialect, ...json } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return json;
}

/** For a frame, the schema describes its JSON header. */
function content(schema: object, framed = false): object {
  return { [framed ? FRAME_TYPE : 'application/json']: { schema } };
}

function inputOf(route: Route): object {
  const schema = jsonSchema(route.input, 'input');
  if (route.method === 'POST') {
    return { requestBody: { required: true, content: content(schema, route.frame === 'request') } };
  }
  const parameters = Object.entries(schema.properties ?? {}).map(([name, property]) => ({
    name,
    in: 'query',
    required: schema.required?.includes(name) ?? false,
    schema: property,
  }));
  return { parameters };
}

const BEARER = { type: 'http', scheme: 'bearer' };

function operation(route: Route): object {
  const output = content(jsonSchema(route.output, 'output'), route.frame === 'reply');
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ [route.access]: [] }],
    ...inputOf(route),
    responses: {
      200: { description: 'Done', content: output },
      default: { $ref: '#/components/responses/refusal' },
    },
  };
}

export function openApiDocument(routes: Route[], apiVersion: number): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method.toLowerCase()]: operation(route) };
  }
  const refusal = { description: 'Refused', content: content(jsonSchema(errorReply, 'output')) };
  return {
    openapi: '3.1.0',
    info: { title: 'Keepsake', version: String(apiVersion) },
    paths,
    components: {
      securitySchemes: { session: BEARER, link: BEARER },
      responses: { refusal },
    },
  };
}
