import { LANGUAGES } from './languages.ts';

/** `English, Spanish` */
export function formatLanguages(languageCodes: string[]): string {
  return languageCodes.map((code) => LANGUAGES[code] ?? code.toUpperCase()).join(', ');
}
