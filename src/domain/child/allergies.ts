const NO_ALLERGY_PATTERN = /^(|-|no|none|nil|n\/?a|none known|no(ne)? (known )?allergies)\.?$/i;

/** Returns false if allergies is blank or only says that there are none, so that no warning shows. */
export function hasAllergies(allergies: string): boolean {
  return !NO_ALLERGY_PATTERN.test(allergies.trim());
}

/** Returns allergies on one line. */
export function formatAllergies(allergies: string): string {
  return allergies.trim().replace(/\s*\n\s*/g, ', ');
}
