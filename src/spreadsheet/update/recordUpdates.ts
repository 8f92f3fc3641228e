import type { NamedRecords } from '../../edits/namedRecords';
import { formatStepDuration } from '../../format/showClock';
import { normalizeName } from '../../format/text';
import { getRecordName } from '../../production/records';
import type { Production } from '../../production/schema';
import type { UpdateItem } from './updateItem';

type ListName = keyof NamedRecords;
type NamedRecordOf<Name extends ListName> = NonNullable<NamedRecords[Name]>[number];

/** `values` maps what the user reads to a value, which is undefined if the sheet has no column for it. */
type RecordSummary = { identity: string[]; title: string; values: Record<string, string | undefined> };

const SUMMARIZERS: { [Name in ListName]-?: (record: NamedRecordOf<Name>) => RecordSummary } = {
  performers: ({ name, role }) => ({ identity: [name], title: `Performer ${name}`, values: { Role: role } }),
  looks: ({ performer, name, garmentNotes }) => ({
    identity: [performer, name],
    title: `Look ${name} (${performer})`,
    values: { 'Garment notes': garmentNotes },
  }),
  areas: ({ name }) => ({ identity: [name], title: `Side ${name}`, values: {} }),
  stations: ({ name, area, capacity, locationNote }) => ({
    identity: [name],
    title: `Station ${name}`,
    values: { Side: area, Holds: capacity?.toString(), 'Location note': locationNote },
  }),
  dressers: ({ name, isOut }) => ({
    identity: [name],
    title: `Dresser ${name}`,
    values: { Status: isOut === undefined ? undefined : isOut ? 'out' : 'in' },
  }),
  walks: ({ areas, durationSec }) => ({
    identity: areas.map(normalizeName).sort(),
    title: `Walk between ${areas.join(' and ')}`,
    values: { Time: formatStepDuration(durationSec, '') },
  }),
};
const LIST_NAMES = Object.keys(SUMMARIZERS) as ListName[];

function summarizeRecord(
  listName: ListName,
  record: NamedRecordOf<ListName>,
): RecordSummary & { key: string } {
  const summary = (SUMMARIZERS[listName] as (record: NamedRecordOf<ListName>) => RecordSummary)(record);
  return { ...summary, key: [listName, ...summary.identity.map(normalizeName)].join('\n') };
}

function summarizeRecords(records: NamedRecords): Map<string, RecordSummary> {
  const summaries = LIST_NAMES.flatMap((listName) =>
    (records[listName] ?? []).map((record) => summarizeRecord(listName, record)),
  );
  return new Map(summaries.map((summary) => [summary.key, summary]));
}

function nameRecords(production: Production): NamedRecords {
  const getAreaName = (id: string | null): string => getRecordName(production, 'area', id);
  return {
    performers: production.performers,
    looks: production.looks.map((look) => ({
      ...look,
      performer: getRecordName(production, 'performer', look.performerId),
    })),
    areas: production.areas,
    stations: production.stations.map((station) => ({ ...station, area: getAreaName(station.areaId) })),
    dressers: production.dressers,
    walks: production.walks.map(({ areaIds, durationSec }) => ({
      areas: [getAreaName(areaIds[0]), getAreaName(areaIds[1])],
      durationSec,
    })),
  };
}

function formatValue(value: string | undefined): string {
  return value ? value.replace(/\n/g, ', ') : 'none';
}

/** Lists the `records` that are new to `production` or differ from its own. */
export function listRecordUpdates(production: Production, records: NamedRecords): UpdateItem[] {
  const storedSummaries = summarizeRecords(nameRecords(production));
  return [...summarizeRecords(records)].flatMap(([key, { title, values }]) => {
    const stored = storedSummaries.get(key);
    const lines = Object.entries(values)
      .filter(([label, value]) => value !== undefined && value !== (stored?.values[label] ?? ''))
      .map(
        ([label, value]) =>
          `${label}: ${stored ? `${formatValue(stored.values[label])} → ` : ''}${formatValue(value)}`,
      );
    // A walk with no time is not stored, so it is never new.
    const isNew = !stored && !key.startsWith('walks');
    return isNew || lines.length > 0
      ? { key, type: 'setup', title: isNew ? `${title}, new` : title, lines }
      : [];
  });
}

/** Keeps the `records` whose items are among `acceptedKeys`. */
export function selectRecords(records: NamedRecords, acceptedKeys: ReadonlySet<string>): NamedRecords {
  return Object.fromEntries(
    LIST_NAMES.map((listName) => [
      listName,
      records[listName]?.filter((record) => acceptedKeys.has(summarizeRecord(listName, record).key)),
    ]),
  );
}
