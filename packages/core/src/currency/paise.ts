const BASIS_POINTS_PER_UNIT = 10_000;
const AMOUNT_PATTERN = /^(\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/;

/** Exact for `rupees` with at most two decimals. */
export function convertToPaise(rupees: number): number {
  return Math.round(rupees * 100);
}

export function convertToRupees(paise: number): number {
  return paise / 100;
}

/** For averages, whose paise carry no information. */
export function roundToRupee(paise: number): number {
  return Math.round(paise / 100) * 100;
}

export function convertToBasisPoints(percent: number): number {
  return Math.round(percent * 100);
}

/** floor(paise × percent / 100) for a non-negative `paise`, with no floating-point error. */
export function calculatePercentage(paise: number, percent: number): number {
  const basisPoints = convertToBasisPoints(percent);
  const product = paise * basisPoints;
  if (product <= Number.MAX_SAFE_INTEGER) return Math.floor(product / BASIS_POINTS_PER_UNIT);
  return Number((BigInt(paise) * BigInt(basisPoints)) / BigInt(BASIS_POINTS_PER_UNIT));
}

/** Parses a typed, unsigned rupee amount into paise. Returns null for bad grouping or more than two decimals. */
export function parseAmount(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.trim().replace(/^(₹|rs\.?)\s*/i, ''));
  if (!match) return null;
  const [, whole = '', fraction = ''] = match;
  if (whole === '' && fraction === '') return null;
  return Number(whole.replaceAll(',', '') + fraction.padEnd(2, '0'));
}
