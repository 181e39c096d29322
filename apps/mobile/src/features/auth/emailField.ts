export const EMAIL_FIELD_PROPS = {
  name: 'email',
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS pairs a saved password only with a field of this type.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
