import { z } from 'zod';
import { bookingSchema } from './bookings.ts';
import { idParamsSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

const iceServerSchema = z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() });
export type IceServer = z.infer<typeof iceServerSchema>;

const joinCredentialsSchema = z.object({ joinToken: z.string(), iceServers: z.array(iceServerSchema) });
export type JoinCredentials = z.infer<typeof joinCredentialsSchema>;

const noShowOfferSchema = z.object({ isClaimable: z.boolean() });
export type NoShowOffer = z.infer<typeof noShowOfferSchema>;

export const videoRoutes = {
  joinLesson: {
    method: 'POST',
    path: '/v1/bookings/:id/join',
    summary: 'Get a token for the lesson’s signaling socket, and TURN credentials',
    params: idParamsSchema,
    response: joinCredentialsSchema,
  },
  getNoShowOffer: {
    method: 'GET',
    path: '/v1/bookings/:id/no-show',
    summary: 'Get whether the signed-in user can claim a no-show refund',
    params: idParamsSchema,
    response: noShowOfferSchema,
  },
  claimNoShow: {
    method: 'POST',
    path: '/v1/bookings/:id/no-show',
    summary: 'Cancel a lesson that the instructor missed, with a full refund',
    params: idParamsSchema,
    response: bookingSchema,
  },
} satisfies RouteTable;
