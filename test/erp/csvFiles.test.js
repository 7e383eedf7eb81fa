import { Buffer } from 'node:buffer';
import { IMPORTERS } from '../../functions/src/erp/import/importers.js';
import { validateRows } from '../../functions/src/erp/import/validateRows.js';
import { readCsvRows } from '../../functions/src/erp/input/readCsvRows.js';

function parseFile(kind, content, options) {
  const { rows } = readCsvRows(Buffer.from(content), IMPORTERS[kind], options);
  return validateRows(IMPORTERS[kind], rows);
}

describe('layout', () => {
  test.each([
    ['commas', 'code,colour\n007,Écru\n'],
    ['semicolons', 'code;colour\n007;Écru\n'],
    ['tabs around an empty cell', 'code\tnote\tcolour\n007\t\tÉcru\n'],
    ['quoted cells', '"code";"colour"\n"007";"Écru"\n'],
    ['spaces around cells', 'code , colour\n 007 , "Écru"\n'],
    ['a UTF-8 byte order mark', '\uFEFF"code",colour\n007,Écru'],
    [
      'a UTF-16 byte order mark',
      Buffer.from('\uFEFFcode\tcolour\r\n007\tÉcru', 'utf16le'),
    ],
    ['CR line endings', 'code,colour\r007,Écru\r'],
    ['mixed line endings', 'code,colour\r\n007,Écru\n'],
    ['headings in another case and order', 'COLOUR, Code \nÉcru,007'],
    ['extra columns', 'code,price,colour\n007,12,Écru'],
    ['a title above the header', 'Items, by code\n\ncode;colour\n007;Écru'],
    ['empty rows', 'code,colour\n\n,\n007,Écru\n , \n'],
  ])('reads a file with %s', (_, content) => {
    expect(parseFile('items', content).map(row => row.values)).toEqual([
      { code: '007', colour: 'Écru' },
    ]);
  });

  test('matches headings with spaces and punctuation', () => {
    const [row] = parseFile('items', 'Code,Width (cm),reorder_level\nA,112,5');
    expect(row.values).toEqual({
      code: 'A',
      widthCm: 112,
      reorderLevel: '5.000',
    });
  });

  test('keeps an inch mark in an unquoted cell', () => {
    const [row] = parseFile('items', 'code,description\nA,Canvas 44" wide');
    expect(row.values.description).toBe('Canvas 44" wide');
  });

  test('reads NULL as an empty value', () => {
    expect(
      parseFile('items', 'code,barcode\nA,NULL')[0].values.barcode,
    ).toBeNull();
  });

  test('numbers rows as a spreadsheet does', () => {
    const rows = parseFile(
      'items',
      'Items\n\ncode,description\nA,"Two\nlines"\n\n,\nB,Canvas',
    );
    expect(rows.map(row => row.rowNumber)).toEqual([4, 7]);
  });

  test('refuses a row that an unquoted delimiter has shifted', () => {
    const [row] = parseFile('items', 'code,reorderLevel,barcode\nA,1,250,');
    expect(row.fieldIssues).toEqual([
      {
        field: null,
        issue: { code: 'tooManyCells', cellCount: 4, columnCount: 3 },
      },
    ]);
  });

  test('refuses a barcode in scientific notation', () => {
    const [row] = parseFile('items', 'code,barcode\nA,8.90123E+12');
    expect(row.fieldIssues).toMatchObject([
      { field: 'barcode', issue: { code: 'scientificNotation' } },
    ]);
  });

  test.each([
    ['no content', '', 'None of the first 20 rows is a header.'],
    ['no key column', 'sku,colour\nA,White', 'no column for: code.'],
    [
      'a repeated column',
      'code,unit,Unit\nA,m,yd',
      'more than one column for: unit.',
    ],
    [
      'an unclosed quote',
      'code,colour\nA,White\nB,"Black\nC,Grey',
      'Row 3 is not valid CSV.',
    ],
    [
      'another encoding',
      Buffer.from('code,colour\nA,Écru', 'latin1'),
      'Line 2 is not UTF-8 text.',
    ],
  ])('names the cause for a file with %s', (_, content, expectedMessage) => {
    expect(() => parseFile('items', content)).toThrow(expectedMessage);
  });

  test('decodes a file in its stated encoding', () => {
    const bytes = Buffer.from('code,colour\nA,\xC9cru \x96 dark', 'latin1');
    const [row] = parseFile('items', bytes, { encoding: 'windows-1252' });
    expect(row.values.colour).toBe('Écru – dark');
  });
});

describe('numbers', () => {
  test.each([
    ['code,reorderLevel\nA,"1,250.5"', '1250.500'],
    ['code,reorderLevel\nA,"1,25,000"', '125000.000'],
    ['code,reorderLevel\nA,"1,250"', '1250.000'],
    ['code,reorderLevel\nA,1.250', '1.250'],
    ['code;reorderLevel\nA;12,5', '12.500'],
    ['code;reorderLevel\nA;1.250,5', '1250.500'],
    ['code;reorderLevel\nA;1.250\nB;12,5', '1250.000'],
    ['code;reorderLevel\nA;1,250\nB;12,5', '1.250'],
    ['code;reorderLevel\nA;1.250\nB;12.5', '1.250'],
    ['code;reorderLevel\nA;1.250\nB;1.000.000', '1250.000'],
  ])('reads the first number of %j as %s', (content, expectedQty) => {
    expect(parseFile('items', content)[0].values.reorderLevel).toBe(
      expectedQty,
    );
  });

  test('refuses 2,500 in a comma-delimited file that also has a decimal comma', () => {
    const [row] = parseFile('items', 'code,reorderLevel\nA,"2,500"\nB,"1,25"');
    expect(row.fieldIssues).toMatchObject([
      { issue: { code: 'ambiguousSeparator' } },
    ]);
  });

  test.each([
    ['no other number settles it', 'code;reorderLevel\nA;1.250\nB;40'],
    ['the other numbers disagree', 'code;reorderLevel\nA;1.250\nB;1,5\nC;1.5'],
  ])('refuses 1.250 in a semicolon file when %s', (_, content) => {
    expect(parseFile('items', content)[0].fieldIssues).toEqual([
      {
        field: 'reorderLevel',
        issue: {
          code: 'ambiguousSeparator',
          text: '1.250',
          groupedValue: '1250',
          decimalValue: '1.25',
        },
      },
    ]);
  });

  test('reads an ambiguous number with the stated decimal separator', () => {
    const [row] = parseFile('items', 'code;reorderLevel\nA;1.250', {
      decimalSeparator: 'comma',
    });
    expect(row.values.reorderLevel).toBe('1250.000');
  });
});

describe('spellings', () => {
  test('reads externalId 1001.0 as 1001', () => {
    const [row] = parseFile('partners', 'externalId,type\n1001.0,customer');
    expect(row.values.externalId).toBe('1001');
  });

  test.each([
    ['Mtr', 'm'],
    ['metres', 'm'],
    ['METERS', 'm'],
    ['Yds', 'yd'],
    ['Kgs.', 'kg'],
  ])('reads unit %s as %s', (text, expectedUnit) => {
    expect(parseFile('items', `code,unit\nA,${text}`)[0].values.unit).toBe(
      expectedUnit,
    );
  });

  test.each([
    ['bd', 'BD'],
    ['BGD', 'BD'],
    ['sri lanka', 'LK'],
    ['UK', 'GB'],
    ['USA', 'US'],
    ['Türkiye', 'TR'],
  ])('reads country %s as %s', (text, expectedCode) => {
    const [row] = parseFile(
      'partners',
      `externalId,type,country\n1,Customer,${text}`,
    );
    expect(row.values.country).toBe(expectedCode);
  });

  test.each(['Atlantis', 'Congo'])(
    'refuses %s, which does not name one country',
    country => {
      const [row] = parseFile(
        'partners',
        `externalId,type,country\n1,customer,${country}`,
      );
      expect(row.fieldIssues).toEqual([
        { field: 'country', issue: { code: 'unknownCountry', country } },
      ]);
    },
  );
});
