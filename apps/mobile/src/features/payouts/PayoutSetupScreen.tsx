// SCAFFOLD
export function PayoutSetupScreen(): null {
  return null;
}
