/** Returns the length of `text` as the server's limits count it. */
export function countCodePoints(text: string): number {
  return [...text].length;
}
