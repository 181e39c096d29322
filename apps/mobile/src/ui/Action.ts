/** A button or a link that a component renders for its caller. */
export interface Action {
  label: string;
  onPress: () => void;
}
