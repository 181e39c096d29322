// SCAFFOLD
import type { RouteTable } from './route.ts';

export const earningsRoutes = {} satisfies RouteTable;
