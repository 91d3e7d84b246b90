import { buildCallUrl, buildEmailUrl, buildWhatsAppUrl } from './contactLinks';

it('keeps the plus sign in a call URL', () => {
  expect(buildCallUrl('+5531988887777')).toBe('tel:+5531988887777');
});

it('keeps only the digits in a WhatsApp URL', () => {
  expect(buildWhatsAppUrl('+5491123456789')).toBe('https://wa.me/5491123456789');
});

it('encodes the whole WhatsApp message as one parameter', () => {
  const message = 'Olá "João" & <script>\n=1+1 #2 https://example.com/s/a?b=c';

  const url = new URL(buildWhatsAppUrl('+5531988887777', message));

  expect([...url.searchParams]).toEqual([['text', message]]);
});

it('encodes the subject of an e-mail', () => {
  expect(buildEmailUrl('ana@example.com', 'Plan\n& terms')).toBe(
    'mailto:ana@example.com?subject=Plan%0A%26%20terms'
  );
});

it('does not let an e-mail address add a header', () => {
  expect(buildEmailUrl('ana?bcc=eva@example.com')).toBe('mailto:ana%3Fbcc%3Deva@example.com');
});
