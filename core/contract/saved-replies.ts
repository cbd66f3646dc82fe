import type { RouteTable } from './route';

export const savedReplyRoutes = {} as const satisfies RouteTable;
