import * as fc from 'fast-check';
import { readImportContent } from '../../scripts/importProduction';
import { normalizeName } from '../../src/format/text';
import { renderWorkbook } from '../../src/spreadsheet/export/productionWorkbook';
import { applyImportContent } from '../../src/spreadsheet/importContent';
import { planUpdate } from '../../src/spreadsheet/update/updatePlan';
import { specialText } from '../support/arbitraries';
import { approveAll, buildProduction, context, normalizeIds } from '../support/builders';

/** Text to which import gives a meaning when a person has typed it. */
const meaningfulText = fc.constantFrom(
  'TBC',
  'Self',
  'self',
  '(Self)',
  'Pim (wig, hat)',
  'Lee, Jo & Co',
  'Wig (8s)',
  'Wig, Hat',
  '1. Wig',
  'Total',
  'Act 2',
  'Interval',
  'Actor: Orla',
  'Updated 3/4/26',
  '"',
  'same',
  '#N/A',
  '#REF!',
  '0',
  '112.10',
  '0:45',
  '7:42 PM',
  'yes',
  'Cue',
  'Zoe',
  'Zoë',
  'cut',
  '(No section)',
  '‹Wig›',
  ' padded ',
  '_x000D_',
  'PT1H2M3S',
  'a\r\nb',
);
const text = fc.oneof(meaningfulText, specialText);
const optionalText = fc.oneof(fc.constant(''), text);
const names = fc.uniqueArray(text, { minLength: 2, maxLength: 4, selector: normalizeName });
const defineSeconds = (min, max) =>
  fc.option(
    fc.oneof(
      fc.integer({ min, max }),
      fc.integer({ min: 1, max: Math.floor(max / 60) }).map((minutes) => minutes * 60),
    ),
  );

function defineContent({ performers, looks, stations, dressers, areas }) {
  const defineOptional = (values) => fc.constantFrom('', ...values);
  const defineRecords = (recordNames, fields) =>
    fc.tuple(...recordNames.map((name) => fc.record({ name: fc.constant(name), ...fields })));
  const step = fc.record({
    description: text,
    durationSec: defineSeconds(1, 600),
    by: defineOptional([...dressers, 'Self']),
    isWithPrevious: fc.boolean(),
  });
  const change = fc.record({
    cueLabel: text,
    section: optionalText,
    windowStartSec: defineSeconds(0, 35_999),
    windowLengthSec: defineSeconds(1, 3600),
    waitSec: defineSeconds(0, 3600),
    performer: defineOptional(performers),
    fromLook: defineOptional(looks.slice(0, 1)),
    toLook: defineOptional(looks.slice(1)),
    station: defineOptional(stations),
    exitArea: defineOptional(areas),
    entranceArea: defineOptional(areas),
    dressers: fc.shuffledSubarray(dressers),
    teamSize: fc.nat(5),
    isSelfChange: fc.boolean(),
    isBackToBack: fc.boolean(),
    isUnrehearsed: fc.boolean(),
    notes: optionalText,
    steps: fc.array(step, { maxLength: 3 }),
  });
  const changes = fc.array(change, { maxLength: 6 }).map((list) =>
    list.map((fields, index) => ({
      ...fields,
      ...(fields.performer === '' && { fromLook: '', toLook: '' }),
      cueOrder: index * 3 + 2,
    })),
  );
  const records = fc.record({
    performers: defineRecords(performers, { role: optionalText }),
    looks: defineRecords(looks, { performer: fc.constantFrom(...performers), garmentNotes: optionalText }),
    areas: defineRecords(areas, {}),
    stations: defineRecords(stations, {
      area: defineOptional(areas),
      capacity: fc.integer({ min: 1, max: 99 }),
      locationNote: optionalText,
    }),
    dressers: defineRecords(dressers, { isOut: fc.constantFrom(false, false, true) }),
    walks: fc.tuple(
      fc.record({ areas: fc.constant(areas.slice(0, 2)), durationSec: defineSeconds(0, 3600) }),
    ),
  });
  return fc.record({ changes, records });
}

const productionArbitrary = fc
  .record({ performers: names, looks: names, stations: names, dressers: names, areas: names })
  .chain(defineContent)
  .map((content) => applyImportContent(buildProduction([]), content, context));

test('an update from an exported workbook changes nothing', () =>
  fc.assert(
    fc.asyncProperty(productionArbitrary.map(approveAll), async (production) => {
      const { content, problems } = await readImportContent(await renderWorkbook(production), production);
      expect(planUpdate(production, content).items).toEqual([]);
      expect(problems).toEqual([]);
    }),
  ));

test('an exported workbook imports as an equal production', () =>
  fc.assert(
    fc.asyncProperty(productionArbitrary, async (production) => {
      const { content } = await readImportContent(await renderWorkbook(production));
      expect(normalizeIds(applyImportContent(buildProduction([]), content, context))).toEqual(
        normalizeIds(production),
      );
    }),
  ));
