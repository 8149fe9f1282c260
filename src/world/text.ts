/** Truncates to `length` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, length: number): string {
  return text
    .slice(0, length)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

export function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}
