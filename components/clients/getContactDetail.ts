import type { ClientSnapshot } from '@/domain/client';

/** Returns the first of the street, the email and the phone that `client` has, or an empty string. */
export function getContactDetail(client: ClientSnapshot): string {
  const [street] = client.address.split('\n');
  return street || client.email || client.phone;
}
