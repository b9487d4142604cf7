/** A problem in a sound's source file that shows only while rendering. `renderSound` adds the file's path. */
export class FieldError extends Error {
  constructor(fieldPath: string, problem: string) {
    super(`${fieldPath}: ${problem}`);
  }
}
