import type { help } from '@/locales/en/help';

export interface Helpline {
  /** ISO 3166-1 alpha-2. */
  countryCode: keyof typeof help.countries;
  name: string;
  number: string;
  acceptsTexts?: boolean;
  emergencyNumber: string;
}

/** National lines that answer at any hour, in the order of their countries' English names. */
export const HELPLINES: Helpline[] = [
  { countryCode: 'AU', name: 'Lifeline', number: '13 11 14', emergencyNumber: '000' },
  { countryCode: 'AT', name: 'Telefonseelsorge', number: '142', emergencyNumber: '112' },
  {
    countryCode: 'CA',
    name: 'Suicide Crisis Helpline',
    number: '988',
    acceptsTexts: true,
    emergencyNumber: '911',
  },
  { countryCode: 'FR', name: 'Prévention du suicide', number: '3114', emergencyNumber: '112' },
  { countryCode: 'DE', name: 'Telefonseelsorge', number: '0800 111 0 111', emergencyNumber: '112' },
  { countryCode: 'IE', name: 'Samaritans', number: '116 123', emergencyNumber: '112' },
  {
    countryCode: 'NZ',
    name: 'Need to talk?',
    number: '1737',
    acceptsTexts: true,
    emergencyNumber: '111',
  },
  { countryCode: 'ES', name: 'Línea 024', number: '024', emergencyNumber: '112' },
  { countryCode: 'CH', name: 'Die Dargebotene Hand', number: '143', emergencyNumber: '112' },
  { countryCode: 'GB', name: 'Samaritans', number: '116 123', emergencyNumber: '999' },
  {
    countryCode: 'US',
    name: 'Suicide & Crisis Lifeline',
    number: '988',
    acceptsTexts: true,
    emergencyNumber: '911',
  },
];

export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';
