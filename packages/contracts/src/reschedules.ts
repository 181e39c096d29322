// SCAFFOLD
import type { RouteTable } from './route.ts';

export const rescheduleRoutes = {} satisfies RouteTable;
