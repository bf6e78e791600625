import {
  ApiError,
  type RouteDefinition,
  type RouteEntry,
} from '@cartpenny/domain';
import {sql} from 'kysely';
import {parse as parseQueryString} from 'node:querystring';
import {inspect} from 'node:util';
import {
  createTestImage,
  createTestUser,
  type TestServer,
  type TestUser,
} from '../../../../../dev/testing';
import {parseInput} from '../../../../src/http/parseInput';
import {listCorruptions} from './corruptions';
import {
  countVariants,
  createSampleRequest,
  describeInput,
  type JsonSchema,
  type RequestInput,
  type SampleField,
} from './createSampleRequest';
import {SampleResources} from './SampleResources';
import {
  createMultipartBody,
  encodeUrlValue,
  sendRawRequest,
} from './sendRawRequest';

/** Node refuses a longer URL before Express sees it. */
const MAX_URL_VALUE_LENGTH = 1500;
/** Many handlers and jobs read all of a shopper's rows, so one shopper for all samples takes quadratic time. */
const SAMPLE_COUNT_PER_SHOPPER = 20;

export interface Callers {
  shopper: TestUser;
  admin: TestUser;
}

async function createCallers(server: TestServer): Promise<Callers> {
  return {
    shopper: await createTestUser(server),
    admin: await createTestUser(server, {role: 'admin'}),
  };
}

function replaceValue(
  parent: any,
  [key, ...remainingPath]: SampleField['path'],
  value: unknown,
): any {
  return key === undefined
    ? value
    : Object.assign(Array.isArray(parent) ? [] : {}, parent, {
        [key]: replaceValue(parent[key], remainingPath, value),
      });
}

function encodeParameter(value: unknown): string {
  return encodeUrlValue(String(value).slice(0, MAX_URL_VALUE_LENGTH));
}

function encodeQuery(query: RequestInput = {}): string {
  return Object.entries(query)
    .flatMap(([name, value]) =>
      [value ?? []].flat().map(item => `${name}=${encodeParameter(item)}`),
    )
    .join('&');
}

/** An exception other than a refusal counts as accepted, so that the server shows it too. */
function isRefusedBySchema(
  route: RouteDefinition,
  location: 'params' | 'query' | 'body',
  input: RequestInput,
): boolean {
  try {
    const value =
      location === 'body'
        ? input.body
        : parseQueryString(encodeQuery(input[location]));
    parseInput(route[location]!, value, location);
    return false;
  } catch (error) {
    return error instanceof ApiError;
  }
}

/** Sends `input` as a caller whom the route admits, with every rate limit reset. */
export async function callRoute(
  server: TestServer,
  {shopper, admin}: Callers,
  route: RouteDefinition,
  {params, query, body}: RequestInput = {},
) {
  const path = route.path.replace(/:(\w+)/g, (_match, name) =>
    encodeParameter(params[name]),
  );
  await sql`delete from rate_limits`.execute(server.database);
  return sendRawRequest(server, path.startsWith('/staff/') ? admin : shopper, {
    method: route.method,
    path: `${path}?${encodeQuery(query)}`,
    body: JSON.stringify(body),
    ...(route.upload && createMultipartBody(await createTestImage())),
  });
}

/** Corrupts each field of the route's valid requests in turn. `failures` describes each response that is a server error. */
export async function corruptRoute(
  server: TestServer,
  entry: RouteEntry,
): Promise<{failures: string[]; usedCallers: Callers[]}> {
  const {route} = entry;
  const inputSchema = describeInput(entry);
  const corruptedSchemas = new Set<JsonSchema>();
  const refusedCategories = new Set<string>();
  const failures: string[] = [];
  const usedCallers: Callers[] = [];
  let callers: Callers;
  let sampleCount = 0;

  for (let index = 0; index < countVariants(inputSchema); index++) {
    const createSample = async () => {
      if (sampleCount++ % SAMPLE_COUNT_PER_SHOPPER === 0) {
        callers = await createCallers(server);
        usedCallers.push(callers);
      }
      return createSampleRequest(
        entry,
        inputSchema,
        new SampleResources(server, callers.shopper, callers.admin),
        index,
      );
    };
    let {input, fields} = await createSample();
    const sendInput = async (sentInput: RequestInput) => {
      const response = await callRoute(server, callers, route, sentInput);
      // A successful write uses up its ids and resources.
      if (response.status === 200 && route.method !== 'GET') {
        ({input} = await createSample());
      }
      return response;
    };

    const validResponse = await sendInput(input);
    if (validResponse.status !== 200) {
      throw new Error(
        `sample ${index} gave ${validResponse.text}; add its values to sampleValues.ts: ${JSON.stringify(input)}`,
      );
    }
    for (const field of fields) {
      const {path, schema} = field;
      const location = path[0] as 'params' | 'query' | 'body';
      if (
        corruptedSchemas.has(schema) ||
        (path.length === 1 && location !== 'body')
      ) {
        continue;
      }
      corruptedSchemas.add(schema);
      for (const [category, value] of listCorruptions(field)) {
        const corruptedInput = replaceValue(input, path, value);
        if (isRefusedBySchema(route, location, corruptedInput)) {
          // Schema refusals share one code path, so one of each category goes over HTTP.
          if (refusedCategories.has(location + category)) {
            continue;
          }
          refusedCategories.add(location + category);
        } else if (path.at(-1) === 'timeoutSeconds' && Number(value) >= 0.5) {
          continue;
        }
        const {status, text} = await sendInput(corruptedInput);
        if (status >= 500) {
          failures.push(
            `${path.join('.')} = ${inspect(value).slice(0, 100)} gave ${status} ${text}`,
          );
        }
      }
    }
  }
  return {failures, usedCallers};
}
