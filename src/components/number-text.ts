const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses a decimal with a point or a comma as separator. Returns NaN for any other `text`. */
export function parseNumberText(text: string): number {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

export function formatNumberText(value: number): string {
  return Number.isFinite(value) ? String(value) : '';
}
