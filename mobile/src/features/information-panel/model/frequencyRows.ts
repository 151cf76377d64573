import type { Frequency } from '@thirty-west/core/navdata';

/** One row for each type of frequency, in the order of first appearance. */
export function listFrequencyRows(
  frequencies: readonly Frequency[],
): { label: string; value: string }[] {
  const types = new Set(frequencies.map(({ type }) => type));
  return Array.from(types, (label) => ({
    label,
    value: frequencies
      .filter(({ type }) => type === label)
      .map(({ mhz }) => mhz.toFixed(3))
      .join(', '),
  }));
}
