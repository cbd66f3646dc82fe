import type { RouteTable } from './route';

export const callRoutes = {} as const satisfies RouteTable;
