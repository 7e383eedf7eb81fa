import { setCompanySchema } from '#domain/schemas/appConfig.js';
import { validateValues } from '#domain/validation.js';
import * as operations from '../../functions/src/callableOperations.js';

const SCHEMAS = {
  ...Object.fromEntries(
    Object.values(operations).map(({ name, schema }) => [name, schema]),
  ),
  setCompany: setCompanySchema,
};

function getIssueCodes(operationName, field, value) {
  const { fieldIssues } = validateValues(SCHEMAS[operationName], {
    [field]: value,
  });
  return fieldIssues
    .filter(fieldIssue => fieldIssue.field === field)
    .map(({ issue }) => issue.code);
}

function createLines(lineCount) {
  return Array.from({ length: lineCount }, (_, lineIndex) => ({
    itemId: `item-${lineIndex}`,
    qty: '1',
  }));
}

describe.each([
  ['saveStockItem', 'code', 40],
  ['saveStockItem', 'barcode', 128],
  ['saveStockItem', 'description', 120],
  ['saveStockItem', 'colour', 60],
  ['postMovement', 'reason', 200],
  ['postMovement', 'reference', 60],
  ['saveRequest', 'address', 500],
  ['saveRequest', 'customerReference', 60],
  ['rejectRequest', 'reason', 200],
  ['scheduleRequest', 'vehicle', 60],
  ['saveChallan', 'vehicle', 60],
  ['saveChallan', 'driver', 120],
  ['confirmDelivery', 'receiverName', 120],
  ['recordReturn', 'reason', 200],
  ['rejectQc', 'reason', 200],
  ['checkInVisit', 'outcome', 2000],
  ['setCompany', 'name', 120],
  ['setCompany', 'address', 500],
])('%s field %s', (operationName, field, maxLength) => {
  test(`accepts ${maxLength} characters`, () => {
    expect(getIssueCodes(operationName, field, 'x'.repeat(maxLength))).toEqual(
      [],
    );
  });

  test(`refuses ${maxLength + 1} characters`, () => {
    expect(
      getIssueCodes(operationName, field, 'x'.repeat(maxLength + 1)),
    ).toEqual(['textTooLong']);
  });
});

describe.each(['saveRequest', 'saveChallan', 'saveExport', 'recordReturn'])(
  '%s lines',
  operationName => {
    test.each([
      [0, ['noLines']],
      [50, []],
      [51, ['tooManyLines']],
    ])('gives %i lines the issues %j', (lineCount, expectedCodes) => {
      expect(
        getIssueCodes(operationName, 'lines', createLines(lineCount)),
      ).toEqual(expectedCodes);
    });
  },
);

describe.each(Object.keys(SCHEMAS))('%s', operationName => {
  test.each([[{ nested: true }], [[null, 1]], [null], [true]])(
    'reports issues instead of throwing when every field is %j',
    value => {
      const schema = SCHEMAS[operationName];
      const payload = Object.fromEntries(
        Object.keys(schema.fields).map(field => [field, value]),
      );

      expect(() => validateValues(schema, payload)).not.toThrow();
    },
  );
});
