import type {RouteEntry} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import type {SampleResources} from './SampleResources';
import {findSampleFactory} from './sampleValues';

export type JsonSchema = z.core.JSONSchema.JSONSchema;
export type RequestInput = Record<string, any>;

export interface SampleField {
  /** Starts with `params`, `query` or `body`. */
  path: (string | number)[];
  schema: JsonSchema;
  value: unknown;
}

export function describeInput({route}: RouteEntry): JsonSchema {
  const {params, query, body} = route;
  const schemas = Object.entries({params, query, body}).filter(
    ([, schema]) => schema,
  );
  return z.toJSONSchema(z.object(Object.fromEntries(schemas)), {
    io: 'input',
    unrepresentable: 'any',
  });
}

/** Returns how many samples cover every branch of every union, and both values of each boolean. */
export function countVariants(schema: unknown): number {
  if (typeof schema !== 'object' || schema === null) {
    return 2;
  }
  const {anyOf, oneOf} = schema as JsonSchema;
  return Math.max(
    (anyOf ?? oneOf)?.length ?? 2,
    ...Object.values(schema).map(countVariants),
  );
}

function createScalar(schema: JsonSchema, variantIndex: number): unknown {
  const options = schema.type === 'boolean' ? [true, false] : schema.enum;
  if ('const' in schema || options) {
    return schema.const ?? options![variantIndex % options!.length];
  }
  if (schema.type === 'integer' || schema.type === 'number') {
    return Math.max(1, schema.minimum ?? 1);
  }
  return randomUUID().slice(0, schema.maxLength);
}

/** Builds a valid request with every optional field set, and lists its fields. */
export async function createSampleRequest(
  entry: RouteEntry,
  inputSchema: JsonSchema,
  resources: SampleResources,
  variantIndex: number,
): Promise<{input: RequestInput; fields: SampleField[]}> {
  const fields: SampleField[] = [];

  async function createValue(schema: JsonSchema, path: SampleField['path']) {
    const value = await findSampleFactory(entry, path)?.(
      resources,
      variantIndex,
    );
    if (schema.type === 'array' && !Array.isArray(value)) {
      return [await createField(schema.items as JsonSchema, [...path, 0])];
    }
    if (schema.type === 'object') {
      const object: RequestInput = {};
      for (const [key, child] of Object.entries(schema.properties ?? {})) {
        object[key] = await createField(child as JsonSchema, [...path, key]);
      }
      return object;
    }
    return value === undefined ? createScalar(schema, variantIndex) : value;
  }

  async function createField(
    schema: JsonSchema,
    path: SampleField['path'],
  ): Promise<unknown> {
    const branches = (schema.anyOf ?? schema.oneOf)?.filter(
      ({type}) => type !== 'null',
    );
    if (branches) {
      return createField(branches[variantIndex % branches.length]!, path);
    }
    const value = await createValue(schema, path);
    if (value !== null) {
      fields.push({path, schema, value});
    }
    return value;
  }

  return {input: (await createValue(inputSchema, [])) as RequestInput, fields};
}
