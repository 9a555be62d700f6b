import { clientMessageType, operationType, PROTOCOL_VERSION, serverMessageType } from '@all-one/sync';
import { type, type JsonSchema, type Type } from 'arktype';
import { ROUTE_DESCRIPTIONS, type RouteDescription } from './route-descriptions.ts';

const errorType = type({ code: 'string', message: 'string' });

/** JSON Schema cannot express a check written as a function, so those are left out. */
function convertToSchema(inputType: Type): JsonSchema {
  return inputType.in.toJsonSchema({ dialect: null, fallback: ({ base }) => base });
}

function buildContent(contentType: Type, mediaType = 'application/json'): object {
  return { [mediaType]: { schema: convertToSchema(contentType) } };
}

function listParameters(parametersType: Type | undefined, location: 'path' | 'query'): object[] {
  if (!parametersType) return [];
  const { properties = {}, required = [] } = convertToSchema(parametersType) as JsonSchema.Object;
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function buildSuccessResponse({ response = type({}), otherResponse, issuesToken }: RouteDescription): object {
  if (otherResponse) return { [otherResponse.status]: { description: otherResponse.description } };
  const headers = issuesToken
    ? { 'set-auth-token': { description: 'The session token', schema: { type: 'string' } } }
    : undefined;
  return { 200: { description: 'Success', headers, content: buildContent(response) } };
}

function buildOperation(route: RouteDescription): object {
  return {
    summary: route.summary,
    security: route.isPublic ? [] : undefined,
    parameters: [...listParameters(route.path, 'path'), ...listParameters(route.query, 'query')],
    requestBody: route.body && { required: true, content: buildContent(route.body, route.bodyMediaType) },
    responses: { ...buildSuccessResponse(route), default: { $ref: '#/components/responses/Error' } },
  };
}

export function buildOpenApiDocument(): object {
  const paths: Record<string, object> = {};
  for (const [key, route] of Object.entries(ROUTE_DESCRIPTIONS)) {
    const [method = '', url = ''] = key.split(' ');
    const path = url.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [method.toLowerCase()]: buildOperation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'All One', version: String(PROTOCOL_VERSION) },
    security: [{ session: [] }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'A refusal or a failure', content: buildContent(errorType) } },
      schemas: {
        Operation: convertToSchema(operationType),
        ClientMessage: convertToSchema(clientMessageType),
        ServerMessage: convertToSchema(serverMessageType),
      },
    },
  };
}
