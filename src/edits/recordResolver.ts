import { getRecords, getUniqueNameKey, RECORD_TYPES } from '../production/records';
import type { NamedRecord, Production, RecordType } from '../production/schema';
import { ValidationError } from '../production/validationError';
import type { EditContext } from './edit';
import { createRecord, findNameError } from './recordEdits';

export type RecordResolver = {
  /** Returns the id of the record called `name`, creating the record if there is none. */
  resolveId: (type: RecordType, name: string, performerId?: string) => string;
  /** Returns the production with the records created so far. */
  getProduction: () => Production;
};

/** Matches or creates many records by name in linear time. */
export function createRecordResolver(production: Production, context: EditContext): RecordResolver {
  const createdRecords: Record<RecordType, NamedRecord[]> = {
    performer: [],
    look: [],
    station: [],
    dresser: [],
    area: [],
  };
  const idsByKey = new Map<string, string>();
  for (const type of RECORD_TYPES) {
    for (const record of getRecords(production, type))
      idsByKey.set(`${type}:${getUniqueNameKey(record)}`, record.id);
  }
  return {
    resolveId(type, name, performerId) {
      const record = createRecord(type, '', name, performerId);
      const key = `${type}:${getUniqueNameKey(record)}`;
      const existingId = idsByKey.get(key);
      if (existingId !== undefined) return existingId;
      const id = context.createId();
      idsByKey.set(key, id);
      createdRecords[type].push({ ...record, id });
      return id;
    },
    getProduction: () =>
      RECORD_TYPES.filter((type) => createdRecords[type].length > 0).reduce(
        (next, type) => ({
          ...next,
          [`${type}s`]: [...getRecords(production, type), ...createdRecords[type]],
        }),
        production,
      ),
  };
}

/** Adds one record for each line of `text`. Blank lines and existing names are skipped. */
export function addRecordsFromText(
  production: Production,
  type: RecordType,
  text: string,
  performerId: string,
  context: EditContext,
): Production {
  const resolver = createRecordResolver(production, context);
  text.split(/\r\n?|\n/).forEach((line, index) => {
    const name = line.trim();
    if (name === '') return;
    const error = name.includes('\t')
      ? 'Paste one column, with one name on each line'
      : findNameError(type, name);
    if (error) throw new ValidationError(`Line ${index + 1}: ${error}`);
    resolver.resolveId(type, name, performerId);
  });
  return resolver.getProduction();
}
