import type { RouteTable } from './route';

export const signatureRoutes = {} as const satisfies RouteTable;
