// SCAFFOLD
export function InstructorScreen(): null {
  return null;
}
