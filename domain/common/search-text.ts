// Letters that Unicode normalisation does not decompose.
const LETTER_REPLACEMENTS: Record<string, string> = { ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', ð: 'd', þ: 'th', ł: 'l' };

/** Lower-cases `text`, drops accents and apostrophes, and turns other punctuation into single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘`ʼ]/g, '')
    .replace(/[øæœßðþł]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[\s!-/:-@[-^_{-~\u2010-\u2027]+/g, ' ')
    .trim();
}

/** `normalizeSearchText` with the spaces removed, so that `Sand-bags` equals `sandbags`. */
export function compactSearchText(text: string): string {
  return normalizeSearchText(text).replaceAll(' ', '');
}

/** Returns a predicate that accepts text containing every word of `query`. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return (text) => {
    const compactText = compactSearchText(text);
    return words.every((word) => compactText.includes(word));
  };
}
