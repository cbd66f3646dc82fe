import type { RouteTable } from './route';

export const blockingRoutes = {} as const satisfies RouteTable;
