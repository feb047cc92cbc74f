/** Returns undefined when `values` is empty. */
export function getMedian(values: number[]): number | undefined {
  const sorted = new Float64Array(values).sort();
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? undefined : (lower + upper) / 2;
}
