import type { RouteTable } from './route';

export const addressRoutes = {} as const satisfies RouteTable;
