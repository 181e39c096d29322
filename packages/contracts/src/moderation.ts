// SCAFFOLD
import type { RouteTable } from './route.ts';

export const moderationRoutes = {} satisfies RouteTable;
