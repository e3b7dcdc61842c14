// A phone's print renderer runs no JavaScript, so text is measured by estimate. Each width is in em, and is an
// upper bound for its characters in Arial.
const CHARACTER_WIDTHS: [pattern: RegExp, widthEm: number][] = [
  [/[ijl‘’']/, 0.24],
  [/[ ftI.,:;!/]/, 0.28],
  [/[r()“”-]/, 0.34],
  [/[cksvxyzJ]/, 0.51],
  [/[mw]/, 0.84],
  [/[a-z0-9?£–°]/, 0.56],
  [/[A-LN-VX-Z&à-åç-ÿ]/, 0.78],
  [/[ -\u052f]/, 1.05],
];
/** Emoji and East Asian scripts. */
const FALLBACK_WIDTH_EM = 1.4;
const BOLD_WIDTH_RATIO = 1.12;

interface TextStyle {
  fontSize: number;
  /** The available width, in the same unit as `fontSize`. */
  width: number;
  isBold?: boolean;
}

function estimateWidthEm(text: string): number {
  return Array.from(text).reduce(
    (total, character) =>
      total + (CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_WIDTH_EM),
    0
  );
}

/** An upper estimate of the number of lines that `text` wraps to. */
export function estimateLineCount(text: string, { fontSize, width, isBold }: TextStyle): number {
  const lineWidthEm = width / fontSize / (isBold ? BOLD_WIDTH_RATIO : 1);
  const spaceWidthEm = estimateWidthEm(' ');
  let lineCount = 0;
  let remainingEm = 0;

  for (const word of text.split(/[ \t\r\n]+/).filter(Boolean)) {
    const wordWidthEm = estimateWidthEm(word);
    if (spaceWidthEm + wordWidthEm <= remainingEm) {
      remainingEm -= spaceWidthEm + wordWidthEm;
    } else {
      // An overlong word breaks anywhere, which can leave one character's width unused on each line.
      lineCount += Math.ceil(wordWidthEm / (lineWidthEm - FALLBACK_WIDTH_EM));
      remainingEm = lineWidthEm - wordWidthEm;
    }
  }
  return lineCount;
}
