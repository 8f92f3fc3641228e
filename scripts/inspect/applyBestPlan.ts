import { applyPlan, planDressers } from '../../src/planning/dresserPlan';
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
  const plan = completeSearch(planDressers(production, absentIds));
  if (plan.isCutShort) console.error('The search was cut short, so this plan may not be the best.');
  return applyPlan(production, plan, scriptContext);
}
