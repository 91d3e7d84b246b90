/** `phone` is in E.164 format. */
export function buildCallUrl(phone: string): string {
  return `tel:${phone}`;
}

/** `phone` is in E.164 format; wa.me accepts only its digits. */
export function buildWhatsAppUrl(phone: string, message?: string): string {
  const url = `https://wa.me/${phone.replace(/\D/g, '')}`;
  return message ? `${url}?text=${encodeURIComponent(message)}` : url;
}

/** Encodes `email`, so that a "?" or "&" in the address cannot add a mail header. */
export function buildEmailUrl(email: string, subject?: string): string {
  const url = `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
  return subject ? `${url}?subject=${encodeURIComponent(subject)}` : url;
}
