interface TextSegment {
  text: string;
  isPhoneNumber: boolean;
}

// 10 or 11 digits in national form. The last group has at least two, so "0800 111 999 7 days a week" ends at 999.
const FULL_NUMBER = String.raw`(?:\+44 ?(?:\(0\) ?|0)?|\(0(?=\d+\))|0)[1-9]\d(?:\)?[ \u00a0-]?\d){6,7}\d`;
const HELPLINE_NUMBER = '116 ?123|0800 ?1111';
const SHORT_CODE = '999|112|111|105|101|18000';
const CANDIDATE_PATTERN = new RegExp(`(?:${FULL_NUMBER}|${HELPLINE_NUMBER}|(${SHORT_CODE}))(?!\\d)`, 'g');

// A candidate adjacent to one of these is part of a price, a measurement, a road name or a longer number.
const ATTACHED_PREFIX_PATTERN = /([\w£$€#+]|\d[.,:/-]|[a-z][/=-])$/i;
const ATTACHED_SUFFIX_PATTERN = /^([\w%°]|[.,:-]\d)/;

// A short code could also be a quantity or a house number, so it is classified by the surrounding words.
const CALL_VERB = String.raw`call(?:ing)?|ring(?:ing)?|dial(?:ling)?|(?:tele)?phon(?:e|ing)|tel|text|NHS`;
const CALL_VERB_PREFIX_PATTERN = new RegExp(String.raw`\b(?:${CALL_VERB}):?\s+$`, 'i');
const CALL_CONTEXT_PATTERN = new RegExp(
  String.raw`\b(?:${CALL_VERB}|contact|report|(?:help)?line|emergency|danger|police|power cuts?|advice)\b[^.!?]*$`,
  'i'
);
const CONNECTOR_PREFIX_PATTERN = /(\b(on|or|to|is|then|try|use|police)|[:(,–-])\s*$/i;
const NON_NOUN_SUFFIX_PATTERN =
  /^ *($|[^\w ]|(and|as|at|first|for|free|from|if|immediately|in|instead|now|on|only|or|straight|to|when)\b(?! \d+ ?[a-z]+s\b))/i;
const CONTEXT_LENGTH = 160;

function isShortCodeInContext(prefix: string, suffix: string): boolean {
  if (CALL_VERB_PREFIX_PATTERN.test(prefix)) return true;
  return (
    CALL_CONTEXT_PATTERN.test(prefix) && CONNECTOR_PREFIX_PATTERN.test(prefix) && NON_NOUN_SUFFIX_PATTERN.test(suffix)
  );
}

/** Splits `text` at each UK phone number. The segments join back into `text`. */
export function splitAtPhoneNumbers(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let segmentStart = 0;

  for (const match of text.matchAll(CANDIDATE_PATTERN)) {
    const [candidate, shortCode] = match;
    const matchEnd = match.index + candidate.length;
    const prefix = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    const suffix = text.slice(matchEnd, matchEnd + CONTEXT_LENGTH);
    if (ATTACHED_PREFIX_PATTERN.test(prefix) || ATTACHED_SUFFIX_PATTERN.test(suffix)) continue;
    if (shortCode && !isShortCodeInContext(prefix, suffix)) continue;

    segments.push({ text: text.slice(segmentStart, match.index), isPhoneNumber: false });
    segments.push({ text: candidate, isPhoneNumber: true });
    segmentStart = matchEnd;
  }

  segments.push({ text: text.slice(segmentStart), isPhoneNumber: false });
  return segments.filter((segment) => segment.text !== '');
}

/** The distinct phone numbers in `text`, in order. */
export function findPhoneNumbers(text: string): string[] {
  const phoneSegments = splitAtPhoneNumbers(text).filter((segment) => segment.isPhoneNumber);
  return [...new Set(phoneSegments.map((segment) => segment.text))];
}
