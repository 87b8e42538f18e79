/** Replaces the space in "Jan 26" and "4:00 PM" with a no-break space. */
export function preventDateTimeBreaks(text: string): string {
  return text
    .replace(/\b([A-Z][a-z]{2}) (\d)/g, '$1\u00a0$2')
    .replace(/(\d) ([AP]M)\b/g, '$1\u00a0$2');
}
