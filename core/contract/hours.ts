import type { RouteTable } from './route';

export const hoursRoutes = {} as const satisfies RouteTable;
