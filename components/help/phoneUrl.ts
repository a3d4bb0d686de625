export function createPhoneUrl(scheme: 'tel' | 'sms', number: string): string {
  return `${scheme}:${number.replaceAll(' ', '')}`;
}
