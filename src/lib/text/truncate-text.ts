/** Returns at most maxLength code points of text, without trailing white space after a cut. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}
