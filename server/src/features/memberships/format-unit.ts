/** "14" becomes "Unit 14". A unit with white space, such as "12 Oak Lane", takes no prefix. */
export function formatUnit(unit: string): string {
  return /^\S+$/.test(unit) ? `Unit ${unit}` : unit;
}
