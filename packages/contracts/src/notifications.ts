// SCAFFOLD
import type { RouteTable } from './route.ts';

export const notificationRoutes = {} satisfies RouteTable;
