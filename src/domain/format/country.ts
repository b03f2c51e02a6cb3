const COUNTRY_CODES = ['AT', 'CH', 'CY', 'DE', 'DK', 'GR', 'HR', 'IT', 'PT', 'SI'] as const;
type CountryCode = (typeof COUNTRY_CODES)[number];

export function isCountryCode(code: string): code is CountryCode {
  return COUNTRY_CODES.some((knownCode) => knownCode === code);
}
