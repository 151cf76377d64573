/**
 * Upper-cases `text` and leaves exactly one space or line feed between tokens. Removes teletype
 * control characters, and the quote markers and emphasis that forums and chats add.
 */
export function normalizeMessageText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\u00AD\u200B-\u200F\u2060]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .split(/[\r\n\u2028]+/)
    .map((line) => line.replace(/[\s\0-\x1F>*`"]+/g, ' ').trim())
    .filter((line) => line !== '')
    .join('\n');
}

export function splitTokens(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

export function joinLines(text: string): string {
  return splitTokens(text).join(' ');
}

/** The text before the first match of `pattern`, or all of it without a match. */
export function sliceBefore(text: string, pattern: RegExp): string {
  return text.slice(0, pattern.exec(text)?.index);
}

export interface Section {
  /** The named groups of the heading. */
  groups: Partial<Record<string, string>>;
  /** The text from the end of the heading to the next heading. */
  body: string;
}

/** Replaces `matchAll`, whose matches have no named groups on Hermes. */
function findAllMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

/** Splits `text` at each match of `headingPattern`, which is global and matches no empty string. */
export function splitSections(
  text: string,
  headingPattern: RegExp,
): { preamble: string; sections: Section[] } {
  const headings = findAllMatches(text, headingPattern);
  return {
    preamble: text.slice(0, headings[0]?.index),
    sections: headings.map((heading, index) => ({
      groups: heading.groups ?? {},
      body: text.slice(heading.index + heading[0].length, headings[index + 1]?.index),
    })),
  };
}
