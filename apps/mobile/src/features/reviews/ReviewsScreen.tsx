// SCAFFOLD
export function ReviewsScreen(): null {
  return null;
}
