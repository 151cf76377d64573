import { OpenAPIHono } from '@hono/zod-openapi';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';

const errorSchema = z.object({ error: z.string() });

interface ResponseDescription<MediaType extends string, Schema> {
  description: string;
  content: Record<MediaType, { schema: Schema }>;
}

function formatIssue({ path, message }: z.core.$ZodIssue): string {
  return path.length === 0 ? message : `${path.join('.')}: ${message}`;
}

/** A router that responds to invalid parameters with a 400 that names them. */
export function createRouter(): OpenAPIHono {
  return new OpenAPIHono({
    defaultHook(result) {
      if (result.success) return;
      throw new HTTPException(400, { message: result.error.issues.map(formatIssue).join('; ') });
    },
  });
}

export function describeJson<Schema extends z.ZodType>(
  description: string,
  schema: Schema,
): ResponseDescription<'application/json', Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeBinary(
  description: string,
  mediaType: string,
): ResponseDescription<string, { type: 'string'; format: 'binary' }> {
  return {
    description,
    content: { [mediaType]: { schema: { type: 'string', format: 'binary' } } },
  };
}

/** A route sends such a response by throwing an `HTTPException`. */
export function describeError(
  description: string,
): ResponseDescription<'application/json', typeof errorSchema> {
  return describeJson(description, errorSchema);
}
