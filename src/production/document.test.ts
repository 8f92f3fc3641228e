import { readFileSync } from 'node:fs';
import { buildProduction } from '../../test/support/builders';
import { parseDocument } from './document';
import { SCHEMA_VERSION } from './schema';
import { serializeDocument } from './serialization';

const textV1 = readFileSync('test/fixtures/schema-1/backup.json', 'utf8');

test.each([
  [
    'a later version',
    textV1.replace('"schemaVersion":1', `"schemaVersion":${SCHEMA_VERSION + 1}`),
    'newerVersion',
  ],
  ['version 0', textV1.replace('"schemaVersion":1', '"schemaVersion":0'), 'damaged'],
  ['a missing last byte', textV1.trimEnd().slice(0, -1), 'damaged'],
  ['a misspelled field', textV1.replace('"dresserIds"', '"dresserIdz"'), 'damaged'],
])('a document with %s is refused', (_, text, reason) => {
  expect(parseDocument(text)).toEqual({ ok: false, reason });
});

test('empty values, which are not stored, read back', () => {
  const production = buildProduction([
    { windowStartSec: 0, waitSec: 0 },
    { performer: '', dressers: [], steps: [] },
  ]);
  expect(parseDocument(serializeDocument(production))).toEqual({ ok: true, production });
});
