export function assertNoErrors(errors: string[]): void {
  if (errors.length > 0) throw new Error(errors.join('\n'));
}
