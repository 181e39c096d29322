// SCAFFOLD
export function InstructorProfileScreen(): null {
  return null;
}
