import { useState } from 'react';
import { findRecord } from '../../production/records';
import type { Production } from '../../production/schema';
import { ALL_CHANGES, type ChangeCriteria } from '../../schedule/changeFilters';

/** The state of the filter and search. A new `requestedRecord` replaces both, and lasts while that record exists. */
export function useChangeCriteria(
  production: Production,
  requestedRecord: ChangeCriteria['usedRecord'],
): [ChangeCriteria, (criteria: ChangeCriteria) => void] {
  const [criteria, setCriteria] = useState<ChangeCriteria>({ ...ALL_CHANGES, usedRecord: requestedRecord });
  const [previousRecord, setPreviousRecord] = useState(requestedRecord);
  const { usedRecord } = criteria;
  if (requestedRecord && requestedRecord !== previousRecord) {
    setPreviousRecord(requestedRecord);
    setCriteria({ ...ALL_CHANGES, usedRecord: requestedRecord });
  } else if (usedRecord && !findRecord(production, usedRecord.type, usedRecord.id)) {
    setCriteria({ ...criteria, usedRecord: undefined });
  }
  return [criteria, setCriteria];
}
