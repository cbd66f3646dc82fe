import type { RouteTable } from './route';

export const accountDeletionRoutes = {} as const satisfies RouteTable;
