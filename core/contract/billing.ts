import type { RouteTable } from './route';

export const billingRoutes = {} as const satisfies RouteTable;
