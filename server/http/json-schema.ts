import { zodToJsonSchema } from 'zod-to-json-schema';

import type { Schema } from '@domain/common/schema';

interface JsonSchema {
  [keyword: string]: unknown;
  properties?: Record<string, object>;
  required?: string[];
}

export function toJsonSchema(schema: Schema): JsonSchema {
  const jsonSchema = zodToJsonSchema(schema, {
    $refStrategy: 'none',
    // A text field's limits apply after cleaning, so they are on the output side of its pipe.
    pipeStrategy: 'output',
    // Unknown properties are ignored, not refused.
    removeAdditionalStrategy: 'strict',
  });
  return { ...jsonSchema, $schema: undefined };
}
