// SCAFFOLD
import type { RouteTable } from './route.ts';

export const accountRoutes = {} satisfies RouteTable;
