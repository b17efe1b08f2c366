import { useFormatters } from '../../i18n/useFormatters.js';

/** Extends useFormatters with the rounded forms that totals and charts use. */
export function useStatFormatters() {
  const formatters = useFormatters();
  const { formatDuration, formatNumber } = formatters;
  return {
    ...formatters,
    formatPercent: (ratio) => formatNumber(ratio, { style: 'percent' }),
    formatScore: (score) => formatNumber(score, { maximumFractionDigits: 1 }),
    /** From ten hours on, rounds to whole hours. */
    formatTotalTime: (durationMin) =>
      formatDuration(durationMin < 600 ? durationMin : Math.round(durationMin / 60) * 60),
  };
}
