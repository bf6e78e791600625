import {
  errorBodySchema,
  listRouteEntries,
  TICKET_TOKEN_HEADER,
  UPLOAD_FIELD_NAME,
  type AccessPolicy,
  type RouteDefinition,
  type RouteEntry,
} from '@cartpenny/domain';
import {z} from 'zod';
import {version} from '../../package.json';

const UPLOAD_CONTENT = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      required: [UPLOAD_FIELD_NAME],
      properties: {[UPLOAD_FIELD_NAME]: {type: 'string', format: 'binary'}},
    },
  },
};

const SECURITY_BY_POLICY: Partial<Record<AccessPolicy, object[]>> = {
  public: [{}, {session: []}],
  ticket: [{session: []}, {ticket: []}],
};

function describeJsonContent(
  schema: z.ZodType,
  io: 'input' | 'output',
): object {
  return {
    'application/json': {
      schema: z.toJSONSchema(schema, {io, unrepresentable: 'any'}),
    },
  };
}

function describeParameters(
  schema: z.ZodObject | undefined,
  location: 'path' | 'query',
): object[] {
  const {properties = {}, required = []} = z.toJSONSchema(
    schema ?? z.object({}),
    {io: 'input', unrepresentable: 'any'},
  );
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeRequestBody({
  body,
  upload,
}: RouteDefinition): object | undefined {
  const content = upload
    ? UPLOAD_CONTENT
    : body && describeJsonContent(body, 'input');
  return content && {required: true, content};
}

function describeOperation({groupName, routeName, route}: RouteEntry): object {
  return {
    operationId: `${groupName}.${routeName}`,
    tags: [groupName],
    summary: route.summary,
    'x-access-policy': route.access,
    security: SECURITY_BY_POLICY[route.access] ?? [{session: []}],
    parameters: [
      ...describeParameters(route.params, 'path'),
      ...describeParameters(route.query, 'query'),
    ],
    requestBody: describeRequestBody(route),
    responses: {
      200: {
        description: 'Success',
        content:
          route.response === 'file'
            ? {[route.download?.contentType ?? 'image/jpeg']: {}}
            : describeJsonContent(route.response, 'output'),
      },
      default: {
        description: 'Error',
        content: describeJsonContent(errorBodySchema, 'output'),
      },
    },
  };
}

export function createOpenApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const entry of listRouteEntries()) {
    const openApiPath = entry.route.path.replace(/:(\w+)/g, '{$1}');
    (paths[openApiPath] ??= {})[entry.route.method.toLowerCase()] =
      describeOperation(entry);
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Cartpenny API', version},
    paths,
    components: {
      securitySchemes: {
        session: {type: 'http', scheme: 'bearer'},
        ticket: {type: 'apiKey', in: 'header', name: TICKET_TOKEN_HEADER},
      },
    },
  };
}
