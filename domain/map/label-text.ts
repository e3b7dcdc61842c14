const MAX_LINE_LENGTH = 16;

// Upper estimates of Inter SemiBold's advance widths, in ems. SVG text cannot be measured before it is drawn.
function estimateCharacterWidth(character: string): number {
  if (/[ ijlI.,:'’·]/.test(character)) return 0.3;
  if (/[frt()-]/.test(character)) return 0.43;
  if (/[mw]/.test(character)) return 0.9;
  if (/[a-z0-9ß-ÿ]/.test(character)) return 0.62;
  return /[A-LN-VX-Z]/.test(character) ? 0.73 : 1.05;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0) * fontSize;
}

function truncateLine(line: string): string {
  const characters = [...line];
  if (characters.length <= MAX_LINE_LENGTH + 2) return line;
  return `${characters.slice(0, MAX_LINE_LENGTH).join('').trimEnd()}…`;
}

/** Wraps `text` onto one or two short lines, with an ellipsis where it does not fit. */
export function wrapLabelText(text: string): string[] {
  const words = text.trim().split(/\s+/);
  let wordCount = 1;
  while (wordCount < words.length && words.slice(0, wordCount + 1).join(' ').length <= MAX_LINE_LENGTH) wordCount += 1;
  return [words.slice(0, wordCount).join(' '), words.slice(wordCount).join(' ')].filter(Boolean).map(truncateLine);
}
