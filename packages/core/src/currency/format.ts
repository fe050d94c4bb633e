const MINUS_SIGN = '−';
const COMPACT_UNITS = [
  { suffix: 'Cr', rupees: 1_00_00_000 },
  { suffix: 'L', rupees: 1_00_000 },
  { suffix: 'K', rupees: 1_000 },
];
const AMOUNT_IN_TEXT_PATTERN = /[+−-]?(?:₹|\bRs\.?|\bINR) ?[−-]?\d+(?:[,.]\d+)*(?: ?(?:K|L|Cr|lakh|crore)\b)?/g;

export const AMOUNT_MASK = '••••';

function getNegativeSign(value: number): string {
  return value < 0 ? MINUS_SIGN : '';
}

export function getSign(value: number): string {
  return value > 0 ? '+' : getNegativeSign(value);
}

/** Indian digit grouping of a non-negative integer: 12,34,567. */
export function formatInteger(value: number): string {
  return String(value).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

function formatMagnitude(paise: number): string {
  const magnitude = Math.round(Math.abs(paise));
  return `${formatInteger(Math.floor(magnitude / 100))}.${String(magnitude % 100).padStart(2, '0')}`;
}

/** ₹1,23,456.50, with paise only when they are not zero. */
export function formatAmount(paise: number): string {
  return `${getNegativeSign(paise)}₹${formatMagnitude(paise).replace(/\.00$/, '')}`;
}

/** +₹460 or −₹1,140. */
export function formatPnl(paise: number): string {
  return getSign(paise) + formatAmount(Math.abs(paise));
}

/** A price in rupees, always with two decimals: 1,562.10. */
export function formatPrice(rupees: number): string {
  return formatMagnitude(rupees * 100);
}

/** Three significant digits and no currency symbol, for axes and calendar cells: 72.1K, −1.24L. */
export function formatCompactNumber(paise: number): string {
  const rupees = Number((Math.abs(paise) / 100).toPrecision(3));
  const unit = COMPACT_UNITS.find((candidate) => rupees >= candidate.rupees);
  return getNegativeSign(paise) + (unit ? `${rupees / unit.rupees}${unit.suffix}` : String(rupees));
}

/** ₹48.6L, for small cards. */
export function formatCompactAmount(paise: number): string {
  return `${getNegativeSign(paise)}₹${formatCompactNumber(Math.abs(paise))}`;
}

/** +₹92K, for small cards. */
export function formatCompactPnl(paise: number): string {
  return getSign(paise) + formatCompactAmount(Math.abs(paise));
}

/** The initial text of an amount field: 110.70, or 40 for a whole amount. */
export function formatAmountInput(paise: number): string {
  return (paise / 100).toFixed(paise % 100 === 0 ? 0 : 2);
}

/** Formats `ratio` 0.667 as 66.7% and 1 as 100%. */
export function formatPercent(ratio: number, maxDecimals = 1): string {
  return `${getNegativeSign(ratio)}${Number(Math.abs(ratio * 100).toFixed(maxDecimals))}%`;
}

/** "1 trade", "1,200 trades". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Replaces every rupee amount in `text`, including its sign. */
export function maskAmounts(text: string): string {
  return text.replace(AMOUNT_IN_TEXT_PATTERN, `₹${AMOUNT_MASK}`);
}
