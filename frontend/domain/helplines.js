const CRISIS_LINES = {
  AU: { name: 'Lifeline', number: '13 11 14' },
  BR: { name: 'CVV', number: '188' },
  CA: { name: 'Suicide Crisis Helpline', number: '988' },
  DE: { name: 'TelefonSeelsorge', number: '0800 111 0 111' },
  ES: { name: 'Línea 024', number: '024' },
  FR: { name: 'Prévention du suicide', number: '3114' },
  GB: { name: 'Samaritans', number: '116 123' },
  IE: { name: 'Samaritans', number: '116 123' },
  IN: { name: 'Tele MANAS', number: '14416' },
  NZ: { name: 'Need to Talk?', number: '1737' },
  SG: { name: 'Samaritans of Singapore', number: '1767' },
  US: { name: 'Suicide & Crisis Lifeline', number: '988' },
};

const EMERGENCY_NUMBERS = {
  AU: '000',
  BR: '192',
  CA: '911',
  DE: '112',
  ES: '112',
  FR: '112',
  GB: '999',
  IE: '112',
  IN: '112',
  JP: '119',
  KR: '119',
  MX: '911',
  NZ: '111',
  PH: '911',
  SG: '995',
  US: '911',
};

// Mobile phones treat 112 as an emergency call, and most networks route it to the local service.
const DEFAULT_EMERGENCY_NUMBER = '112';

export const HELPLINE_DIRECTORY_HOST = 'findahelpline.com';

/** Lists the emergency number for an ISO 3166 regionCode, then its crisis line if one is known. */
export function listHelplines(regionCode) {
  const emergencyLine =
    regionCode in EMERGENCY_NUMBERS
      ? { name: 'Emergency services', number: EMERGENCY_NUMBERS[regionCode] }
      : { name: 'Emergency services in most countries', number: DEFAULT_EMERGENCY_NUMBER };
  return regionCode in CRISIS_LINES ? [emergencyLine, CRISIS_LINES[regionCode]] : [emergencyLine];
}

export function buildPhoneUrl(number) {
  return `tel:${number.replaceAll(' ', '')}`;
}
