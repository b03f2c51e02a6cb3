// Hermes builds each format through the operating system, which is too slow to repeat in a render.
// `toLocaleString` and `toLocaleDateString` build one on every call.

function cacheFormats<Options, Format>(
  createFormat: (languageTag: string, options: Options) => Format,
): typeof createFormat {
  const formatsByKey = new Map<string, Format>();

  return (languageTag, options) => {
    const key = JSON.stringify([languageTag, options]);
    const format = formatsByKey.get(key) ?? createFormat(languageTag, options);
    formatsByKey.set(key, format);
    return format;
  };
}

export const getDateTimeFormat = cacheFormats(
  (languageTag, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(languageTag, options),
);

export const getNumberFormat = cacheFormats(
  (languageTag, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(languageTag, options),
);
