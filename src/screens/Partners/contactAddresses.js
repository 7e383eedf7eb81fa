import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** The rules check only a number's shape, so one that does not parse is shown as stored. */
export function formatPhoneNumber(phone) {
  return phone
    ? (parsePhoneNumberFromString(phone)?.formatInternational() ?? phone)
    : '';
}

/** A comma makes the dialler pause before it sends the extension. */
export function getCallUrl(phone) {
  return `tel:${phone.replace(' ext. ', ',')}`;
}

/** The address is encoded so that a `?` or `&` in it cannot add a mail header. */
export function getEmailUrl(email) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
