import * as v from 'valibot';
import { businessNameSchema, timeZoneSchema } from '../fields/common';
import { workspaceSchema } from '../models/business';
import type { RouteTable } from './route';

export const workspaceRoutes = {
  updateWorkspace: {
    method: 'PATCH',
    path: '/v1/workspace',
    summary: 'Change the business name or time zone',
    access: 'owner',
    input: v.object({ name: v.optional(businessNameSchema), timeZone: v.optional(timeZoneSchema) }),
    output: workspaceSchema,
  },
} as const satisfies RouteTable;
