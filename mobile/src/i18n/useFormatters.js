import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'long' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
  weekdayTime: { weekday: 'long', hour: 'numeric', minute: '2-digit' },
};

// Constructing an Intl formatter crosses into platform code on Hermes, so each is built once.
const intlFormatCache = new Map();

function getIntlFormat(IntlFormat, languageTag, options) {
  const key = JSON.stringify([languageTag, options]);
  if (!intlFormatCache.has(key)) intlFormatCache.set(key, new IntlFormat(languageTag, options));
  return intlFormatCache.get(key);
}

/** Returns formatters for the interface language. */
export function useFormatters() {
  const { t, i18n } = useTranslation();

  return {
    /**
     * @param {Date | string} value A `YYYY-MM-DD` string keeps its day in every time zone.
     * @param {keyof typeof DATE_STYLES} [style]
     */
    formatDate(value, style = 'medium') {
      const date = typeof value === 'string' ? parseISO(value) : value;
      return getIntlFormat(Intl.DateTimeFormat, i18n.language, DATE_STYLES[style]).format(date);
    },

    /** @param {Intl.NumberFormatOptions} [options] */
    formatNumber: (value, options = {}) =>
      getIntlFormat(Intl.NumberFormat, i18n.language, options).format(value),

    /** @param {string} currency An ISO 4217 code. */
    formatPrice: (amount, currency) =>
      getIntlFormat(Intl.NumberFormat, i18n.language, { style: 'currency', currency }).format(
        amount,
      ),

    formatDuration(durationMin) {
      const hours = Math.floor(durationMin / 60);
      const minutes = durationMin % 60;
      if (hours === 0) return t('common.duration.minutes', { minutes });
      if (minutes === 0) return t('common.duration.hours', { hours });
      return t('common.duration.hoursMinutes', { hours, minutes });
    },
  };
}
