import { last, sortBy, union } from 'lodash';

// Hermes has no Intl.supportedValuesOf. These cover the countries of the offered currencies.
const CITIES_BY_AREA = {
  Africa: 'Accra Cairo Casablanca Johannesburg Lagos Nairobi',
  America:
    'Anchorage Bogota Chicago Denver Edmonton Halifax Lima Los_Angeles Manaus Mexico_City ' +
    'New_York Phoenix Santiago Sao_Paulo St_Johns Tijuana Toronto Vancouver Winnipeg',
  Asia:
    'Bangkok Dhaka Dubai Ho_Chi_Minh Hong_Kong Jakarta Jayapura Karachi Kathmandu Kolkata ' +
    'Kuala_Lumpur Makassar Manila Phnom_Penh Riyadh Seoul Shanghai Singapore Taipei Tokyo Urumqi',
  Australia: 'Adelaide Brisbane Darwin Melbourne Perth Sydney',
  Europe:
    'Amsterdam Athens Berlin Dublin Helsinki Istanbul Lisbon London Madrid Paris Rome Warsaw Zurich',
  Pacific: 'Auckland Honolulu',
};

const TIME_ZONES = Object.entries(CITIES_BY_AREA).flatMap(([area, cities]) =>
  cities.split(' ').map(city => `${area}/${city}`),
);

export const getTimeZoneCity = timeZone => last(timeZone.split('/')).replace(/_/g, ' ');

/** Returns picker options: `firstTimeZones`, which need not be in the list, and then the list. */
export function getTimeZoneOptions(firstTimeZones) {
  return union(firstTimeZones, sortBy(TIME_ZONES, getTimeZoneCity)).map(timeZone => ({
    value: timeZone,
    label: getTimeZoneCity(timeZone),
    description: timeZone,
  }));
}
