// SCAFFOLD
export function SavedClassesScreen(): null {
  return null;
}
