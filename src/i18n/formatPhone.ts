import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Formats an E.164 number so that `phoneSchema` reads it back unchanged. */
export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.countryCallingCode === '1'
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
