import removeAccents from 'remove-accents';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** The lower-case, unaccented words of `text`. Stored names and typed text both pass through it. */
export function splitSearchWords(text: string): string[] {
  const plainText = removeAccents(text.normalize('NFD').replace(COMBINING_MARKS, ''));
  return (
    plainText
      .toLowerCase()
      .replace(/ß/g, 'ss')
      .match(/[a-z0-9]+/g) ?? []
  );
}
