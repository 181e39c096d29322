/** An event that the server sends to a user's open sockets. */
export type SocketEvent = { type: 'booking_changed'; bookingId: string };
