/**
 * Returns a whole percentage for each amount, by the largest remainder method: they add up to 100
 * unless every amount is 0. Between equal remainders, the lower index is rounded up.
 */
export function calculateSharePcts(amounts: readonly number[]): number[] {
  const total = amounts.reduce((sum, amount) => sum + BigInt(amount), 0n);
  if (total === 0n) return amounts.map(() => 0);

  const shares = amounts.map((amount) => ({
    pct: Number((BigInt(amount) * 100n) / total),
    remainder: (BigInt(amount) * 100n) % total,
  }));
  const unassignedPct = shares.reduce((rest, { pct }) => rest - pct, 100);
  const byRemainder = [...shares].sort((left, right) => Number(right.remainder - left.remainder));
  for (const share of byRemainder.slice(0, unassignedPct)) share.pct += 1;
  return shares.map(({ pct }) => pct);
}

export function formatSharePct(sharePct: number): string {
  return sharePct === 0 ? '<1%' : `${sharePct}%`;
}
