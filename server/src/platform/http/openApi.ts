import { hasBody, idSchema, problemSchema, type Call } from '@housing/domain';
import { z } from 'zod';
import type { Route } from './route';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  const { $schema, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

function content(type: string, schema: object): object {
  return { content: { [type]: { schema } } };
}

const BINARY = { type: 'string', format: 'binary' };

const IDEMPOTENCY_KEY = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'Sent again with the same input, it creates nothing more.',
  schema: { type: 'string' },
};

function describeInput(call: Call): object {
  const input = jsonSchema(call.input ?? z.object({}), 'input');
  const { properties = {}, required = [] } = input;
  const pathIds = [...call.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: jsonSchema(idSchema, 'input'),
  }));
  if (!hasBody(call)) {
    const query = Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    }));
    return { parameters: [...pathIds, ...query] };
  }
  const requestBody = call.upload
    ? content('multipart/form-data', {
        ...input,
        properties: { ...properties, file: BINARY },
        required: [...required, 'file'],
      })
    : content('application/json', input);
  const takesKey = call.method === 'POST' && call.roles !== 'public';
  return {
    parameters: takesKey ? [...pathIds, IDEMPOTENCY_KEY] : pathIds,
    requestBody: { required: Boolean(call.upload) || required.length > 0, ...requestBody },
  };
}

function describeCall(call: Call): object {
  const reply =
    call.reply === 'file'
      ? content('*/*', BINARY)
      : content('application/json', jsonSchema(call.reply, 'output'));
  const problem = content('application/json', { $ref: '#/components/schemas/Problem' });
  const roles = call.leadsOnly ? 'staff leads' : [call.roles].flat().join(', ');
  return {
    summary: call.summary,
    description: `Open to: ${roles}.`,
    security: call.roles === 'public' ? [] : [{ bearer: [] }],
    ...describeInput(call),
    responses: {
      200: { description: 'Done', ...reply },
      default: { description: 'Refused', ...problem },
    },
  };
}

export function describeApi(routes: readonly Route[], version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const { call } of routes) {
    const operations = (paths[call.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[call.method.toLowerCase()] = describeCall(call);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Worker Housing', version },
    paths,
    components: {
      schemas: { Problem: jsonSchema(problemSchema, 'output') },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
