import type { z } from 'zod';

/** One HTTP operation. The server validates with its schemas, and the app's client takes its types from them. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** A public route needs no access token. */
  isPublic?: true;
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A route without a response schema answers 204. */
  response?: z.ZodType;
}

export type RouteTable = Record<string, Route>;

type RequestPart = 'params' | 'query' | 'body';

/** The request parts as the client passes them. */
export type RouteInput<R extends Route> = { [Part in keyof R & RequestPart]: z.input<R[Part]> };

/** The request parts as the handler receives them, after validation. */
export type RouteRequest<R extends Route> = { [Part in keyof R & RequestPart]: z.output<R[Part]> };

export type RouteResponse<R extends Route> = R extends { response: infer Schema } ? z.output<Schema> : void;
