export const DISPLAY_NAME_FIELD_PROPS = {
  name: 'displayName',
  label: 'Your name',
  helper: 'Shown on your bookings, messages and reviews.',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
  returnKeyType: 'done',
} as const;
