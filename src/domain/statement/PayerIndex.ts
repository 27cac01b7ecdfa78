import { getChildName } from '@/domain/child/childName';
import { groupBy } from '@/domain/groupBy';
import type { Id } from '@/types/api';
import type { Ledger, LedgerInvoice } from './ledger';
import { splitWords, type DescriptionTokens } from './parseDescription';

const TITLES = new Set(['mr', 'mrs', 'ms', 'miss', 'mx', 'dr']);
const MAX_INITIAL_COUNT = 2;
/** Titles, and the short words and codes that banks print, which would otherwise pass for initials. */
const NON_INITIALS = new Set([
  ...TITLES,
  'to',
  'of',
  'on',
  'at',
  'by',
  'in',
  'no',
  'so',
  'cr',
  'fp',
  'ft',
  'bp',
  'uk',
  'gb',
]);

/** What identified the payer. `similarName` is never enough for a certain match. */
export type Evidence = 'invoiceNumber' | 'taxFreeChildcare' | 'payerName' | 'similarName';

export interface Payer {
  evidence: Evidence;
  childIds: Id[];
  /** The invoices that the description names. Empty unless evidence is invoiceNumber. */
  invoiceIds: Id[];
  /** True if the description also points to another family, or to an invoice that does not exist. */
  isAmbiguous: boolean;
  /** True if the description has an invoice number, and no name or reference of any family. */
  isNumberOnly: boolean;
}

interface Person {
  firstName: string;
  /** The last word of the name. */
  surname: string;
  childIds: Id[];
  isGuardian: boolean;
}

function createPerson(name: string, childIds: Id[], isGuardian: boolean): Person {
  const words = splitWords(name).filter((word) => !TITLES.has(word));
  return { firstName: words[0] ?? '', surname: words[words.length - 1] ?? '', childIds, isGuardian };
}

/** Adds each pair of adjacent words joined, because a bank may print O'Neil as "O NEIL". */
function listSurnameCandidates(words: string[]): { surname: string; neighbours: string[] }[] {
  return words.flatMap((word, index) =>
    [1, 2]
      .filter((wordCount) => index + wordCount <= words.length)
      .map((wordCount) => ({
        surname: wordCount === 1 ? word : word + words[index + 1],
        neighbours: [words[index - 2] ?? '', words[index - 1] ?? '', words[index + wordCount] ?? ''],
      })),
  );
}

/** Accepts the first name or, for a guardian, initials that start with its first letter. */
function isFirstName(word: string, { firstName, isGuardian }: Person): boolean {
  const isInitials = isGuardian && word.length <= MAX_INITIAL_COUNT && !NON_INITIALS.has(word);
  return word !== '' && (word === firstName || (isInitials && word[0] === firstName[0]));
}

function listChildIds(people: Person[]): Id[] {
  return [...new Set(people.flatMap(({ childIds }) => childIds))];
}

function createPayer(evidence: Evidence, childIds: Id[], isAmbiguous = false): Payer | null {
  if (childIds.length === 0) {
    return null;
  }
  return { evidence, childIds: [...new Set(childIds)], invoiceIds: [], isAmbiguous, isNumberOnly: false };
}

/** Identifies whose money a description refers to, in time that does not depend on the number of invoices. */
export class PayerIndex {
  private readonly invoicesBySequence: Map<number, LedgerInvoice>;
  private readonly peopleBySurname: Map<string, Person[]>;
  private readonly referencesByDigits: Map<string, { childId: Id; letters: string }[]>;
  /** The letters that each child's Tax-Free Childcare reference would start with. */
  private readonly expectedReferences: { childId: Id; letters: string }[];

  constructor({ children, familyMembers, invoices }: Ledger) {
    this.invoicesBySequence = new Map(invoices.map((invoice) => [invoice.sequence, invoice]));

    const guardians = [...groupBy(familyMembers, ({ guardian }) => guardian.id).values()].map((members) =>
      createPerson(
        members[0].guardian.name,
        members.map(({ link }) => link.childId),
        true,
      ),
    );
    const people = [...guardians, ...children.map((child) => createPerson(getChildName(child), [child.id], false))];
    this.peopleBySurname = groupBy(people, ({ surname }) => surname);

    const references = familyMembers.map(({ link: { childId, paymentReference } }) => ({
      childId,
      letters: splitWords(paymentReference.slice(0, 4)).join(''),
      digits: paymentReference.slice(4, 9),
    }));
    this.referencesByDigits = groupBy(references, ({ digits }) => digits);
    this.expectedReferences = children.map(({ id, firstName, lastName }) => ({
      childId: id,
      letters: splitWords(firstName.slice(0, 1) + lastName.slice(0, 3)).join(''),
    }));
  }

  findPayer(tokens: DescriptionTokens): Payer | null {
    const otherPayer = this.findByReference(tokens) ?? this.findByName(tokens) ?? this.findByReferenceLetters(tokens);
    return this.findByInvoiceNumber(tokens, otherPayer) ?? otherPayer;
  }

  private findByInvoiceNumber({ invoiceNumbers }: DescriptionTokens, otherPayer: Payer | null): Payer | null {
    const sequences = [...new Set(invoiceNumbers)];
    const invoices = sequences.flatMap((sequence) => this.invoicesBySequence.get(sequence) ?? []);
    const childIds = invoices.map(({ childId }) => childId);
    const isOtherFamily = otherPayer !== null && childIds.some((childId) => !otherPayer.childIds.includes(childId));
    const siblingIds = isOtherFamily || invoices.length === 0 ? [] : (otherPayer?.childIds ?? []);
    const payer = createPayer(
      'invoiceNumber',
      [...childIds, ...siblingIds],
      isOtherFamily || invoices.length < sequences.length,
    );
    return payer && { ...payer, invoiceIds: invoices.map(({ id }) => id), isNumberOnly: otherPayer === null };
  }

  private findByReference({ references }: DescriptionTokens): Payer | null {
    const matches = references.flatMap(({ digits, letters }) =>
      (this.referencesByDigits.get(digits) ?? []).filter((stored) => letters.endsWith(stored.letters)),
    );
    return createPayer(
      'taxFreeChildcare',
      matches.map(({ childId }) => childId),
    );
  }

  private findByName({ words }: DescriptionTokens): Payer | null {
    const matches = listSurnameCandidates(words).flatMap(({ surname, neighbours }) =>
      (this.peopleBySurname.get(surname) ?? []).map((person) => ({
        person,
        hasFirstName: neighbours.some((word) => isFirstName(word, person)),
      })),
    );
    const namedPeople = matches.filter(({ hasFirstName }) => hasFirstName).map(({ person }) => person);
    if (namedPeople.length === 0) {
      return createPayer('similarName', listChildIds(matches.map(({ person }) => person)));
    }
    const childIds = listChildIds(namedPeople);
    const isOneFamily = namedPeople.some((person) => person.childIds.length === childIds.length);
    return createPayer('payerName', childIds, !isOneFamily);
  }

  /** Serves a child whose reference is not on their record. */
  private findByReferenceLetters({ references }: DescriptionTokens): Payer | null {
    const matches = references
      .filter(({ hasSuffix }) => hasSuffix)
      .flatMap(({ letters }) =>
        this.expectedReferences.filter((child) => child.letters && letters.endsWith(child.letters)),
      );
    return createPayer(
      'similarName',
      matches.map(({ childId }) => childId),
    );
  }
}
