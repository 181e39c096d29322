/** Returns an idempotency key. It need only be unique for one user, and Hermes has no `crypto`. */
export function createClientId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
