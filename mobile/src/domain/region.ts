export type Region = 'us' | 'canada' | 'uk' | 'europe';

const EUROPEAN_COUNTRY_CODES = (
  'AD AL AT BA BE BG BY CH CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MC MD ME MK MT ' +
  'NL NO PL PT RO RS RU SE SI SK SM TR UA XK'
).split(' ');

/** Maps an ISO 3166-1 country code to its catalog region. Other countries start at the US list. */
export function resolveRegion(countryCode: string | null): Region {
  if (countryCode === 'CA') return 'canada';
  if (countryCode === 'GB') return 'uk';
  return countryCode !== null && EUROPEAN_COUNTRY_CODES.includes(countryCode) ? 'europe' : 'us';
}
