import whatwgEncoding from 'whatwg-encoding';
import { createInputError } from '../inputError.js';

// A decoder replaces invalid bytes with U+FFFD. NUL occurs in binary files and misread UTF-16.
const UNDECODED_CHARACTER_PATTERN = /[\uFFFD\0]/;

/** Decodes `bytes` as `encoding`, which a byte order mark overrides, with `\n` line endings. */
export function decodeText(bytes, encoding = 'utf-8') {
  const encodingName = whatwgEncoding.labelToName(encoding);
  if (!encodingName) {
    throw createInputError(
      'invalid_encoding',
      `Encoding "${encoding}" is unknown. Examples: utf-8, utf-16le, windows-1252.`,
    );
  }
  const text = whatwgEncoding
    .decode(bytes, encodingName)
    .replace(/\r\n?/g, '\n');

  const invalidIndex = text.search(UNDECODED_CHARACTER_PATTERN);
  if (invalidIndex !== -1) {
    const lineNumber = text.slice(0, invalidIndex).split('\n').length;
    throw createInputError(
      'invalid_encoding',
      `Line ${lineNumber} is not ${encodingName} text. Save the file as "CSV UTF-8", or state its encoding, such as windows-1252.`,
    );
  }
  return text;
}
