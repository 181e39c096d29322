export const ROLES = ['dancer', 'instructor'] as const;

export type Role = (typeof ROLES)[number];

export function getOtherRole(role: Role): Role {
  return role === 'dancer' ? 'instructor' : 'dancer';
}
