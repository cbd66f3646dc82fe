import type { RouteTable } from './route';

export const teamRoutes = {} as const satisfies RouteTable;
