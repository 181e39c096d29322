// SCAFFOLD
import type { RouteTable } from './route.ts';

export const messagingRoutes = {} satisfies RouteTable;
