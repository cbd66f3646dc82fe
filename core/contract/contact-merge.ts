import type { RouteTable } from './route';

export const contactMergeRoutes = {} as const satisfies RouteTable;
