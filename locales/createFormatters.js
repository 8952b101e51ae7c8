import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

const SECONDS_PER_MINUTE = 60;

/** Decimal units, as the storage settings of iOS and Android show them. */
const SIZE_UNITS = [
  { key: 'format.gigabytes', unitBytes: 1e9, minimumBytes: 999_950_000, fractionDigits: 1 },
  { key: 'format.megabytes', unitBytes: 1e6, minimumBytes: 999_500, fractionDigits: 1 },
  { key: 'format.kilobytes', unitBytes: 1e3, minimumBytes: 0, fractionDigits: 0 },
];

/** Caches each Intl.NumberFormat: on Hermes the constructor is a slow call into the platform. */
function createNumberFormatter(numberLocale) {
  const numberFormats = new Map();
  return (value, options = {}) => {
    const cacheKey = JSON.stringify(options);
    if (!numberFormats.has(cacheKey)) {
      numberFormats.set(cacheKey, new Intl.NumberFormat(numberLocale, options));
    }
    return numberFormats.get(cacheKey).format(value);
  };
}

/**
 * Returns the date and number formatters for an entry of LANGUAGES. Dates are ISO strings.
 * `number` takes Intl.NumberFormat's options; Hermes lacks `signDisplay` and `notation` on iOS,
 * and `style: 'unit'` is unreliable on Android.
 */
export function createFormatters(language, t, { uses24HourClock }) {
  const formatNumber = createNumberFormatter(language.numberLocale);
  const dateOptions = { locale: language.dateLocale };
  const timePattern = uses24HourClock ? 'HH:mm' : language.twelveHourPattern;
  const formatDate = (iso) => format(iso, language.datePattern, dateOptions);
  const formatShortDate = (iso) => format(iso, 'PP', dateOptions);
  const formatTime = (iso) => format(iso, timePattern, dateOptions);

  function formatDay(iso) {
    if (isToday(iso)) return t('format.today');
    if (isYesterday(iso)) return t('format.yesterday');
    return formatDate(iso);
  }

  function formatBytes(byteCount) {
    const unit = SIZE_UNITS.find(({ minimumBytes }) => byteCount >= minimumBytes);
    const options = { maximumFractionDigits: unit.fractionDigits };
    return t(unit.key, { size: formatNumber(byteCount / unit.unitBytes, options) });
  }

  function formatTimeLeft(seconds) {
    const wholeSeconds = Math.max(1, Math.ceil(seconds));
    return wholeSeconds < SECONDS_PER_MINUTE
      ? t('format.secondsLeft', { seconds: wholeSeconds })
      : t('format.minutesLeft', { count: Math.round(wholeSeconds / SECONDS_PER_MINUTE) });
  }

  return {
    day: formatDay,
    date: formatDate,
    time: formatTime,
    dateTime: (iso) => t('format.dateTime', { date: formatShortDate(iso), time: formatTime(iso) }),
    number: formatNumber,
    percent: (fraction) => formatNumber(fraction, { style: 'percent' }),
    bytes: formatBytes,
    timeLeft: formatTimeLeft,
  };
}
