/** A missing text conflicts with nothing. */
export function hasTextConflict(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && first.toLowerCase() !== second.toLowerCase();
}
