import { truncateText } from '../text';
import { MAXIMUM_NAME_LENGTH } from './worldProject';

/** Returns `name`, or "name 2", "name 3" and so on when it is in use, within the length limit. */
export function createUniqueName(
  name: string,
  usedNames: readonly string[],
  maximumLength = MAXIMUM_NAME_LENGTH,
): string {
  const [, stem = name, lastNumber = '1'] = /^(.+) (\d{1,3})$/.exec(name) ?? [];
  let candidate = truncateText(name, maximumLength);
  for (let copyNumber = Number(lastNumber) + 1; usedNames.includes(candidate); copyNumber++) {
    const suffix = ` ${copyNumber}`;
    candidate = truncateText(stem, maximumLength - suffix.length) + suffix;
  }
  return candidate;
}
