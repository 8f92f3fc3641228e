import { assertStorable } from '../../src/production/integrity';
import type { Production } from '../../src/production/schema';
import { applyUpdate } from '../../src/spreadsheet/update/applyUpdate';
import { countUpdates, listKeys } from '../../src/spreadsheet/update/updateItem';
import { planUpdate } from '../../src/spreadsheet/update/updatePlan';
import { readImportContent, scriptContext } from '../importProduction';

/** Updates `production` from a spreadsheet, accepting every difference. Throws ValidationError. */
export async function updateProduction(
  production: Production,
  bytes: Uint8Array,
): Promise<{ production: Production; problems: string[]; update: ReturnType<typeof countUpdates> }> {
  const { content, problems } = await readImportContent(bytes, production);
  const plan = planUpdate(production, content);
  const updated = applyUpdate(production, plan, listKeys(plan.items), scriptContext);
  assertStorable(updated);
  return { production: updated, problems, update: countUpdates(plan.items) };
}
