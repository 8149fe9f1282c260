// A call costs more than its arithmetic on Hermes, so per-cell loops inline these expressions.

export function clamp(value: number, minimum: number, maximum: number): number {
  if (value < minimum) {
    return minimum;
  }
  return value > maximum ? maximum : value;
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function smoothstep(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}
