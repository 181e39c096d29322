// SCAFFOLD
import type { RouteTable } from './route.ts';

export const videoRoutes = {} satisfies RouteTable;
