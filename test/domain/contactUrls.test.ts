import { createEmailUrl, createMapUrl, createPhoneUrl } from '@/domain/contactUrls';

it.each([
  ['(503) 555-0142', 'tel:5035550142'],
  ['503.555.0142 ext. 12', 'tel:5035550142'],
  ['Cell 503 555 0142, office 503 555 0199', 'tel:5035550142'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
])('dials "%s" as %s', (phone, expectedUrl) => {
  expect(createPhoneUrl(phone)).toBe(expectedUrl);
});

it('keeps URL syntax in an email address as text', () => {
  expect(createEmailUrl('a?cc=b@example.com')).toBe('mailto:a%3Fcc%3Db@example.com');
});

it.each([
  ['ios', 'maps:0,0?q=48%20Maple%20%232%2C%20Portland'],
  ['android', 'geo:0,0?q=48%20Maple%20%232%2C%20Portland'],
])('on %s, searches the map for a two-line address', (osName, expectedUrl) => {
  expect(createMapUrl('48 Maple #2\nPortland', osName)).toBe(expectedUrl);
});
