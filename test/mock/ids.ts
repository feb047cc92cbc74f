/** A valid UUID that is the same for the same `index`. */
export function createId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}
