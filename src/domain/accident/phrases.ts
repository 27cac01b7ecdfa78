export const INJURY_PHRASES = ['Bump', 'Graze', 'Cut', 'Bruise', 'Bite', 'Scratch'];
export const FIRST_AID_PHRASES = ['Cold compress', 'Cleaned with water', 'Plaster', 'Comforted'];

function splitPhrases(text: string): string[] {
  return text
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
}

function isSamePhrase(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Returns those of phrases that are comma-separated parts of text. */
export function listUsedPhrases(text: string, phrases: readonly string[]): string[] {
  const parts = splitPhrases(text);
  return phrases.filter((phrase) => parts.some((part) => isSamePhrase(part, phrase)));
}

/** Returns text with selectedPhrases in place of the phrases that it used. Whatever else was typed stays. */
export function applyPhrases(text: string, phrases: readonly string[], selectedPhrases: readonly string[]): string {
  const usedPhrases = listUsedPhrases(text, phrases);
  const removedPhrases = usedPhrases.filter((phrase) => !selectedPhrases.includes(phrase));
  const keptParts = splitPhrases(text).filter((part) => !removedPhrases.some((phrase) => isSamePhrase(part, phrase)));
  const addedParts = selectedPhrases.filter((phrase) => !usedPhrases.includes(phrase));
  const joinedText = [...keptParts, ...addedParts.map((phrase) => phrase.toLowerCase())].join(', ');
  return joinedText.charAt(0).toUpperCase() + joinedText.slice(1);
}
