import { getStepDresser } from '../../edits/namedChanges';
import { normalizeName } from '../../format/text';
import { getRecordName, getRecords, RECORD_TYPES } from '../../production/records';
import type { Production, RecordType } from '../../production/schema';
import type { ImportContent } from '../importContent';

/** `performer` is empty except for a look, whose name is unique only for its performer. */
export type RecordName = { type: RecordType; name: string; performer: string };

export function getNameKey({ type, name, performer }: RecordName): string {
  return [type, normalizeName(performer), normalizeName(name)].join('\n');
}

/** Replaces every name of a record in `content`. */
export function mapContentNames(
  content: ImportContent,
  mapName: (name: RecordName) => string,
): ImportContent {
  const map = <Name extends string | undefined>(
    type: RecordType,
    name: Name,
    performer = '',
  ): Name | string => name && mapName({ type, name, performer });
  const { performers, looks, areas, stations, dressers, walks } = content.records;
  return {
    ...content,
    changes: content.changes.map((change) => ({
      ...change,
      performer: map('performer', change.performer),
      fromLook: map('look', change.fromLook, change.performer),
      toLook: map('look', change.toLook, change.performer),
      station: map('station', change.station),
      exitArea: map('area', change.exitArea),
      entranceArea: map('area', change.entranceArea),
      dressers: change.dressers?.map((name) => map('dresser', name)),
      steps: change.steps?.map((step) =>
        getStepDresser(step) ? { ...step, by: map('dresser', step.by) } : step,
      ),
    })),
    records: {
      performers: performers?.map((record) => ({ ...record, name: map('performer', record.name) })),
      looks: looks?.map((record) => ({
        ...record,
        name: map('look', record.name, record.performer),
        performer: map('performer', record.performer),
      })),
      areas: areas?.map(({ name }) => ({ name: map('area', name) })),
      stations: stations?.map((record) => ({
        ...record,
        name: map('station', record.name),
        area: map('area', record.area),
      })),
      dressers: dressers?.map((record) => ({ ...record, name: map('dresser', record.name) })),
      walks: walks?.map((walk) => ({
        ...walk,
        areas: [map('area', walk.areas[0]), map('area', walk.areas[1])],
      })),
    },
  };
}

/** Lists the distinct names in `content` in order of appearance, with how often each is used. */
export function listContentNames(content: ImportContent): (RecordName & { useCount: number })[] {
  const entriesByKey = new Map<string, RecordName & { useCount: number }>();
  const keysByText = new Map<string, string>();
  mapContentNames(content, (recordName) => {
    const text = `${recordName.type}\n${recordName.performer}\n${recordName.name}`;
    const key = keysByText.get(text) ?? getNameKey(recordName);
    const entry = entriesByKey.get(key) ?? { ...recordName, useCount: 0 };
    entry.useCount += 1;
    keysByText.set(text, key);
    entriesByKey.set(key, entry);
    return recordName.name;
  });
  return [...entriesByKey.values()];
}

export function listProductionNames(production: Production | null): RecordName[] {
  if (!production) return [];
  return RECORD_TYPES.flatMap((type) =>
    getRecords(production, type).map((record) => ({
      type,
      name: record.name,
      performer: 'performerId' in record ? getRecordName(production, 'performer', record.performerId) : '',
    })),
  );
}

/** Lists the records that importing `content` would create. `production` is null for a new one. */
export function listNewNames(content: ImportContent, production: Production | null): RecordName[] {
  const existingKeys = new Set(listProductionNames(production).map(getNameKey));
  return listContentNames(content).filter((recordName) => !existingKeys.has(getNameKey(recordName)));
}
