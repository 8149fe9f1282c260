export class GrantRequiredError extends Error {
  constructor(
    readonly reason: 'never-granted' | 'revoked',
    options?: ErrorOptions,
  ) {
    super(`No grant for the game directory: ${reason}`, options);
  }
}

/** The slot is unchanged. */
export class BackupFailedError extends Error {
  constructor(slot: number, options: ErrorOptions) {
    super(`Could not back up slot ${slot}`, options);
  }
}

export class SlotWriteError extends Error {
  constructor(
    slot: number,
    /** False when the slot's previous world is now in its backup only. */
    readonly isSlotIntact: boolean,
    options: ErrorOptions,
  ) {
    super(`Could not write slot ${slot} (isSlotIntact: ${String(isSlotIntact)})`, options);
  }
}

/** Writing the slot failed, and so did saving the zip in its place. */
export class ZipFallbackError extends Error {
  constructor(
    readonly writeError: SlotWriteError,
    options: ErrorOptions,
  ) {
    super(`Could not save the zip after: ${writeError.message}`, options);
  }
}
