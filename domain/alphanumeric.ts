// Babel expands each Unicode property in a pattern to about 10 kB, so this one is shared.
const ALPHANUMERIC_RUN_PATTERN = /[\p{L}\p{N}]+/gu;

/** The runs of letters and digits in `text`, in any script. */
export function getAlphanumericRuns(text: string): string[] {
  return text.match(ALPHANUMERIC_RUN_PATTERN) ?? [];
}
