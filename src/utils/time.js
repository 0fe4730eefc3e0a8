const dateTimeFormats = new Map();

/** Formats an ISO date for `language`, with the time this year and with the year otherwise. */
export const formatOpenedAt = (isoDate, language, now = new Date()) => {
  const date = new Date(isoDate);
  const isThisYear = date.getFullYear() === now.getFullYear();
  // Constructing a format is slow on Hermes, and a list needs one for every row.
  const cacheKey = `${language}:${isThisYear}`;
  if (!dateTimeFormats.has(cacheKey)) {
    const detail = isThisYear
      ? { hour: 'numeric', minute: '2-digit' }
      : { year: 'numeric' };
    dateTimeFormats.set(
      cacheKey,
      new Intl.DateTimeFormat(language, {
        month: 'short',
        day: 'numeric',
        ...detail,
      }),
    );
  }
  return dateTimeFormats.get(cacheKey).format(date);
};

export const computeReadingSeconds = (wordCount, paceWpm) =>
  Math.ceil((wordCount * 60) / paceWpm);

/** Formats whole `totalSeconds` as m:ss, or h:mm:ss from one hour. */
export const formatClock = totalSeconds => {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
};

/** Formats `seconds` as an approximate duration, such as "4 min", with the translator `t`. */
export const formatApproximateDuration = (seconds, t) => {
  if (seconds < 60) {
    return t('units.seconds', { seconds });
  }
  const minutes = Math.round(seconds / 60);
  return minutes < 60
    ? t('units.minutes', { minutes })
    : t('units.hours', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      });
};
