// SCAFFOLD
export function ClassEditorScreen(): null {
  return null;
}
