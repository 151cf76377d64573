import removeAccents from 'remove-accents';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Nearly every name holds this word, so it is neither indexed nor searched for. */
export const IGNORED_SEARCH_WORD = 'airport';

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
