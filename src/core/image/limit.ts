import { IMAGE_LIMITS } from '../limits';
import { Problem } from '../problem';

type Limit = keyof typeof IMAGE_LIMITS;

export function requireWithinLimit(limit: Limit, amount: number): void {
  if (amount > IMAGE_LIMITS[limit]) throw new Problem('image-too-complex', { subject: limit });
}

export type Tally = (amount?: number) => void;

/** A running total that refuses the image once it passes a limit. */
export function tallyAgainst(limit: Limit): Tally {
  let total = 0;
  return (amount = 1) => requireWithinLimit(limit, (total += amount));
}
