const TICK_MULTIPLES = [1, 2, 3, 4, 5, 6, 8, 10];

function roundUpToTick(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * TICK_MULTIPLES.find(multiple => multiple * magnitude >= value);
}

/** Returns round `{minimum, maximum}` bounds that hold `values` and zero. */
export function getChartBounds(values) {
  const lowest = Math.min(0, ...values);
  const highest = Math.max(0, ...values);
  return {
    minimum: lowest < 0 ? -roundUpToTick(-lowest) : 0,
    maximum: roundUpToTick(Math.max(highest, 10)),
  };
}

// Chinese groups large numbers by ten thousand.
const COMPACT_UNITS = {
  en: { B: 1e9, M: 1e6, k: 1e3 },
  zh: { 亿: 1e8, 万: 1e4 },
  vi: { ' tỷ': 1e9, ' tr': 1e6, k: 1e3 },
};

/** Formats an axis value such as 2500 as "2.5k". */
export function formatTick(value, { language, formatNumber }) {
  const [suffix, divisor] = Object.entries(COMPACT_UNITS[language]).find(
    ([, unitSize]) => Math.abs(value) >= unitSize,
  ) ?? ['', 1];
  return formatNumber(value / divisor) + suffix;
}
