import type { RouteTable } from './route';

export const contactRoutes = {} as const satisfies RouteTable;
