export interface Address {
  street: string;
  city: string;
  postcode: string;
}

/** Formats "1250 N Sample Rd, Fairview 75069", omitting blank parts. */
export function formatAddress({street, city, postcode}: Address): string {
  const locality = `${city} ${postcode}`.trim();
  return locality === '' ? street : `${street}, ${locality}`;
}
