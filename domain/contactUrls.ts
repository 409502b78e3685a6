/** Dials the first number in `phone`, without an extension or a note that follows it. */
export function createPhoneUrl(phone: string): string {
  const [number = ''] = /\+?\d[\d\s().–-]*/.exec(phone) ?? [];
  // In "+44 (0)20 …", the trunk prefix is not dialed.
  const dialedNumber = number.startsWith('+') ? number.replace('(0)', '') : number;
  return `tel:${dialedNumber.replace(/[^\d+]/g, '')}`;
}

export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function createMapUrl(address: string, osName: string): string {
  const query = encodeURIComponent(address.replace(/\s*\n\s*/g, ', '));
  return `${osName === 'ios' ? 'maps' : 'geo'}:0,0?q=${query}`;
}
