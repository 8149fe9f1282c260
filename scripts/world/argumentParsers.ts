import { InvalidArgumentError } from 'commander';
import type { ZodType } from 'zod';

export function parseArgument<Value>(schema: ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new InvalidArgumentError(result.error.issues[0].message);
  }
  return result.data;
}

export function parseIntegerArgument(schema: ZodType<number>, text: string): number {
  if (!/^-?\d+$/.test(text)) {
    throw new InvalidArgumentError('Expected a decimal integer');
  }
  return parseArgument(schema, Number(text));
}
