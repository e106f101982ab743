export function getErrorMessage(error: unknown): string {
  return String(error).replace(/^\w*Error: /, '');
}
