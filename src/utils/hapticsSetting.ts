/**
 * The settings store writes this and `playHaptic` reads it. It is a module of its own because the
 * stores import no native module.
 */
export const hapticsSetting = { isEnabled: true };
