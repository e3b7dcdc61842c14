import { isValidPhoneNumber } from '../contacts/phone-number';
import type { MappedRow, RowDraft } from './row-draft';

const SCIENTIFIC_PATTERN = /^\d([.,]\d+)?e\+?\d+$/i;
/** `1632960123`, `1632960123.0`, or the negative result of evaluating `+44-1632-960123`. */
const NUMERIC_PATTERN = /^(-?[1-9]\d*)(?:[.,]0{1,2})?$/;
/** What scientific notation leaves after it is saved and formatted as a number again. */
const ROUNDED_PATTERN = /0{5}$/;
const UK_NUMBER_PATTERN = /^(44)?[12378]\d{9}$/;

const RETYPE_ADVICE = 'Format the column as Text and type the whole number again';
const NAME_ONLY_NOTE = 'This row has only a name. If it is a heading or a footnote, delete it from the file.';

interface PhoneRepairResult {
  phone: string;
  note?: string;
  error?: string;
}

/** Restores the `0` or `+` that a spreadsheet dropped from a complete UK number, and rejects other numeric values. */
export function repairPhoneNumber(text: string): PhoneRepairResult {
  if (SCIENTIFIC_PATTERN.test(text)) {
    return { phone: text, error: `The spreadsheet has shortened this number and lost digits. ${RETYPE_ADVICE}` };
  }
  const digits = NUMERIC_PATTERN.exec(text)?.[1];
  if (!digits || !isValidPhoneNumber(text)) return { phone: text };

  if (!UK_NUMBER_PATTERN.test(digits) || ROUNDED_PATTERN.test(digits)) {
    return { phone: text, error: `The spreadsheet may have dropped a leading zero or other digits. ${RETYPE_ADVICE}` };
  }
  const prefix = digits.startsWith('44') ? '+' : '0';
  return { phone: prefix + digits, note: `The file has ${digits}, so the leading ${prefix} has been put back.` };
}

export function buildContactDraft({ getText, isVerbatim }: MappedRow, defaultCategory: string | null): RowDraft {
  const phoneField = !getText('phone') && getText('alternativePhone') ? 'alternativePhone' : 'phone';
  const phoneText = getText(phoneField);
  const { phone, note, error }: PhoneRepairResult = isVerbatim(phoneField)
    ? { phone: phoneText }
    : repairPhoneNumber(phoneText);
  const hasDetails = [phoneText, getText('category'), getText('web'), getText('description')].some(Boolean);

  return {
    values: {
      name: `${getText('name')} ${getText('surname')}`,
      category: getText('category') || defaultCategory,
      phone,
      web: getText('web'),
      description: getText('description'),
    },
    errors: error ? { phone: error } : {},
    note: hasDetails ? note : NAME_ONLY_NOTE,
  };
}
