import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { approveChanges, listApprovableDrafts } from '../src/edits/approval';
import { buildSheet, SHEET_TYPES } from '../src/paperwork/sheet';
import { renderSheetHtml } from '../src/paperwork/sheetHtml';
import { getSheetScope } from '../src/paperwork/sheetScope';
import { applyPlan, planDressers } from '../src/planning/dresserPlan';
import { findRecordByName } from '../src/production/records';
import type { Production } from '../src/production/schema';
import { suggestTitle } from '../src/spreadsheet/import/importFile';
import { completeSearch } from './completeSearch';
import { describeProduction } from './describeProduction';
import { importProduction, scriptContext } from './importProduction';

const USAGE = `Usage: npm run -s inspect -- FILE [--plan [--without NAME]] [--sheet ${SHEET_TYPES.join('|')}]`;

function applyBestPlan(production: Production, absentNames: readonly string[]): Production {
  const absentIds = absentNames.map((name) => {
    const dresser = findRecordByName(production.dressers, name);
    if (!dresser) throw new Error(`--without: there is no dresser named "${name}"`);
    return dresser.id;
  });
  const plan = completeSearch(planDressers(production, absentIds));
  if (plan.isCutShort) console.error('The search was cut short, so this plan may not be the best.');
  return applyPlan(production, plan, scriptContext);
}

function renderSheet(production: Production, sheetName: string): string {
  const type = SHEET_TYPES.find((candidate) => candidate === sheetName);
  if (!type) throw new Error(USAGE);
  const approved = approveChanges(production, listApprovableDrafts(production.changes), scriptContext);
  return renderSheetHtml(buildSheet(approved, getSheetScope(approved, null), type, new Date()), {
    paper: 'A4',
    hasCssMargins: true,
  });
}

async function inspectFile(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      plan: { type: 'boolean' },
      without: { type: 'string', multiple: true },
      sheet: { type: 'string' },
    },
  });
  if (positionals.length !== 1 || (values.without && !values.plan)) throw new Error(USAGE);
  const [path] = positionals;
  const imported = await importProduction(await readFile(path), suggestTitle(basename(path)));
  const production = values.plan
    ? applyBestPlan(imported.production, values.without ?? [])
    : imported.production;
  if (values.sheet !== undefined) return renderSheet(production, values.sheet);
  return JSON.stringify({ ...describeProduction(production), problems: imported.problems }, null, 2);
}

inspectFile().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
