// Each language is named in itself, so that she can find hers whichever one is showing.
export const LANGUAGE_OPTIONS = [
  { value: 'kk', label: 'Қазақша' },
  { value: 'ru', label: 'Русский' },
];
