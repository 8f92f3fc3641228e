import { applyPlan, searchPlan } from '../../src/planning/plan';
import { findRecordByName } from '../../src/production/records';
import type { Production } from '../../src/production/schema';
import { completeSearch } from '../completeSearch';
import { scriptContext } from '../importProduction';

export function applyBestPlan(production: Production, absentNames: readonly string[]): Production {
  const absentIds = absentNames.map((name) => {
    const dresser = findRecordByName(production.dressers, name);
    if (!dresser) throw new Error(`--without: there is no dresser named "${name}"`);
    return dresser.id;
  });
  return applyPlan(production, completeSearch(searchPlan(production, { absentIds })), scriptContext);
}
