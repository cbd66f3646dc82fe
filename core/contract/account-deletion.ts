import * as v from 'valibot';
import { emptySchema } from '../fields/common';
import { currentPasswordSchema } from '../fields/passwords';
import type { RouteTable } from './route';

export const accountDeletionRoutes = {
  deleteAccount: {
    method: 'POST',
    path: '/v1/me/deletion',
    summary: 'Delete the signed-in user, and the business if the user owns one',
    access: 'user',
    allowedWhenCanceled: true,
    input: v.object({ password: currentPasswordSchema }),
    output: emptySchema,
  },
} as const satisfies RouteTable;
