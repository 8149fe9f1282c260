import { z } from 'zod';

/** The values of laws and age switches, by the game's id. */
export const switchValuesSchema = z.record(z.string(), z.boolean());

/** `subject` completes "Give the … a name". */
export function createNameSchema(subject: string, maximumLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, `Give the ${subject} a name`)
    .max(maximumLength, `A name has at most ${maximumLength} characters`);
}

/** Both bounds are inclusive. Every other value is refused with `message`. */
export function createIntegerSchema(minimum: number, maximum: number, message: string): z.ZodInt {
  return z.int(message).min(minimum, message).max(maximum, message);
}
