import {
  apiErrorSchema,
  getPathParameterNames,
  hasJsonBody,
  type Route,
  type RouteTable,
} from '@inbox/core/contract/route';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

function convertSchema(schema: v.GenericSchema): JsonSchema {
  // JSON Schema cannot express transformations or custom checks; the server still applies them.
  const { $schema, ...jsonSchema } = toJsonSchema(schema, {
    errorMode: 'ignore',
    typeMode: 'input',
  });
  return jsonSchema;
}

function describeJsonContent(description: string, schema: JsonSchema): object {
  return { description, content: { 'application/json': { schema } } };
}

function describeInput(route: Route): object {
  const { properties = {}, required = [] } = convertSchema(route.input);
  const pathNames = getPathParameterNames(route);
  const fieldNames = Object.keys(properties).filter((name) => !pathNames.includes(name));
  const parameterNames = hasJsonBody(route) ? pathNames : [...pathNames, ...fieldNames];
  const parameters = parameterNames.map((name) => ({
    name,
    in: pathNames.includes(name) ? 'path' : 'query',
    required: required.includes(name),
    schema: properties[name],
  }));
  if (!hasJsonBody(route)) return { parameters };

  const requestBody = describeJsonContent('Input', {
    type: 'object',
    properties: Object.fromEntries(
      Object.entries(properties).filter(([name]) => fieldNames.includes(name)),
    ),
    required: required.filter((name) => fieldNames.includes(name)),
  });
  return { parameters, requestBody };
}

export function buildOpenApiDocument(contract: RouteTable): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, route] of Object.entries(contract)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] ??= {};
    paths[path][route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      description: `Access: ${route.access}.`,
      security: route.access === 'public' ? [] : [{ bearer: [] }],
      ...describeInput(route),
      responses: {
        200: describeJsonContent('Success', convertSchema(route.output)),
        '4XX': { $ref: '#/components/responses/Error' },
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Business Phone Inbox API', version: '1' },
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { Error: describeJsonContent('Error', convertSchema(apiErrorSchema)) },
    },
    paths,
  };
}
