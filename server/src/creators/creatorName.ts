/** Returns the name that other users see. The default is stable, but it is not unique. */
export function formatCreatorName(creatorId: string, displayName: string | null): string {
  return displayName ?? `Mapmaker ${(parseInt(creatorId.slice(0, 8), 16) % 9999) + 1}`;
}
