// The text of each validation issue, in i18next syntax. Forms and ERP row errors both show it.
export const VALIDATION_MESSAGES = {
  required: 'This is required.',
  invalidValue: 'This value is not valid.',
  invalidOption: 'Choose one of: {{options}}.',
  textTooLong: 'Use at most {{maxLength}} characters.',

  invalidNumber: 'Enter a number in digits, such as 1250.5.',
  ambiguousNumber:
    'Enter {{groupedValue}} or {{decimalValue}}, without the comma.',
  tooManyDecimals: 'Use at most {{decimalCount}} decimal places.',
  notPositive: 'Enter more than 0.',
  negativeNumber: 'Enter 0 or more.',
  zeroNumber: 'Enter a number other than 0.',
  numberTooLarge: 'Enter at most {{maxValue}}.',
  invalidInteger: 'Enter a whole number from {{minValue}} to {{maxValue}}.',

  invalidDate: 'Enter a real date as YYYY-MM-DD.',
  futureDate: 'Choose today or an earlier date.',
  pastDate: 'Choose today or a later date.',
  invalidInstant: 'Enter a date and time with its time zone.',
  slotNotOnHour: 'Choose a time on the hour.',

  invalidCountry: 'Choose a country from the list.',
  invalidCurrency: 'Choose a currency from the list.',
  invalidCoordinates: 'Choose a place on the map.',
  invalidEmail: 'Enter an email address such as name@company.com.',
  invalidPhone: 'Enter a full phone number. Start with + for another country.',
  invalidVersion: 'Enter a version such as 1.4.0.',
  invalidTimeZone: 'Enter a time zone such as Asia/Dhaka.',

  noLines: 'Add at least one item.',
  tooManyLines: 'Use at most {{maxCount}} items.',
  duplicateLine: 'Each item can be listed only once.',
  exceedsRequestedQty: 'Only {{maxQty}} was requested.',
  exceedsReturnableQty: 'Only {{maxQty}} can still be returned.',

  duplicateCode: 'Another item already has this code.',
  duplicateBarcode: 'Item {{itemCode}} already has this barcode.',
  codeLocked:
    'The code stays {{itemCode}}, because the ERP knows this item by it.',
  unitLocked: 'The unit stays {{unit}}, because this item has movements.',
  unitNotConvertible:
    'This item is kept in {{itemUnit}}, and {{unit}} does not convert to it.',

  photoRequired: 'Add a photo.',
  tooManyPhotos: 'Use at most {{maxCount}} photos.',
  checksIncomplete: 'Mark each of the four checks as Pass or Fail.',

  // Issues of imported rows.
  ambiguousSeparator:
    '"{{text}}" can mean {{groupedValue}} or {{decimalValue}}. Write it without ambiguity, or state the decimal separator of the file.',
  impreciseNumber: 'A JSON number this long loses digits. Send it as a string.',
  scientificNotation:
    'A spreadsheet has shortened this value to "{{text}}". Format the column as text and enter it again.',
  tooManyCells:
    'The row has {{cellCount}} cells and the header has {{columnCount}}. Put quotes around a value that contains the delimiter.',
  conflictingRow: 'Row {{rowNumber}} gives the same record another value.',
  unknownCountry:
    '"{{country}}" does not name one country. Use its ISO code, such as BD.',
  unknownItemCode: 'No item has the code "{{itemCode}}".',
  invalidOwner: '{{email}} is not an active sales user or manager.',
  partnerDeleted: 'The partner "{{name}}" was deleted in the app.',
  externalIdReused:
    'Movement "{{externalId}}" was already posted with {{changedField}} "{{postedValue}}". Post a correction under a new externalId.',
  phoneSkipped:
    '"{{phone}}" is not a valid phone number for {{country}}, so it was left out.',
};
