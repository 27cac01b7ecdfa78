import { normalizeForSearch } from '@/domain/child/childName';

/** Matches "INV-0012", "inv12", "Invoice no. 12", "INV OO12", "INV 12 & 13" and "INV 0012/0013". */
const INVOICE_NUMBERS_PATTERN =
  /inv(?:oices?)?[\s.#:_–-]*(?:no|number)?[\s.#:-]*o*(\d+(?:\s*(?:&|\+|and)\s*\d+|[\s,/]+0\d{3}\b)*)/g;
/** Matches the start of "12 Jan", "1st January" or "12/01/27", which after "invoice" is a date and not its number. */
const DATE_PATTERN =
  /^\d{1,2}(?:[./-]\d{1,2}\b|(?:st|nd|rd|th)\b|[\s-]*(?:(?:jan|febr?)(?:uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|(?:sept?|oct|nov|dec)(?:[eo]m?ber)?)(?![a-z]))/;
const REFERENCE_DIGITS_PATTERN = /(\d{5})(?!\d)(\s*tfc)?/g;
const REFERENCE_LETTER_COUNT = 4;
/** Enough characters for a reference's letters with punctuation among them and a space after them. */
const REFERENCE_PREFIX_LENGTH = 6;

/** Five digits that may belong to a Tax-Free Childcare reference. */
export interface ReferenceToken {
  /** Up to four letters that precede the digits. */
  letters: string;
  digits: string;
  hasSuffix: boolean;
}

/** The parts of a description that can identify a payer, in lower case and without accents or apostrophes. */
export interface DescriptionTokens {
  words: string[];
  invoiceNumbers: number[];
  /** Numbers padded as on an invoice, such as 0012, with or without "INV" before them. */
  paddedNumbers: number[];
  references: ReferenceToken[];
}

/** Returns ["anne", "marie", "oneil"] for "Anne-Marie O’Neil". */
export function splitWords(text: string): string[] {
  return normalizeForSearch(text).match(/[a-z]+/g) ?? [];
}

function listNumbers(text: string): number[] {
  return (text.match(/\d+/g) ?? []).map(Number);
}

function listInvoiceNumbers(text: string): number[] {
  return [...text.matchAll(INVOICE_NUMBERS_PATTERN)].flatMap(({ 0: match, 1: numbers = '', index }) =>
    DATE_PATTERN.test(text.slice(index + match.length - numbers.length)) ? [] : listNumbers(numbers),
  );
}

export function parseDescription(description: string): DescriptionTokens {
  const text = normalizeForSearch(description);
  return {
    words: splitWords(text),
    invoiceNumbers: listInvoiceNumbers(text),
    paddedNumbers: (text.match(/\b0\d{3}\b/g) ?? []).map(Number),
    references: [...text.matchAll(REFERENCE_DIGITS_PATTERN)].map(({ 1: digits = '', 2: suffix, index }) => ({
      letters: text
        .slice(Math.max(index - REFERENCE_PREFIX_LENGTH, 0), index)
        .replace(/[^a-z]/g, '')
        .slice(-REFERENCE_LETTER_COUNT),
      digits,
      hasSuffix: suffix !== undefined,
    })),
  };
}
