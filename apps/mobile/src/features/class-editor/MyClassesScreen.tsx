// SCAFFOLD
export function MyClassesScreen(): null {
  return null;
}
