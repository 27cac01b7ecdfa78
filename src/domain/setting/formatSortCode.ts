/** Returns "20-00-00" for "200000". */
export function formatSortCode(digits: string): string {
  return digits.replace(/(\d{2})(?=\d)/g, '$1-');
}
