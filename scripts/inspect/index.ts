import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { SHEET_TYPES } from '../../src/paperwork/sheet';
import { suggestTitle } from '../../src/spreadsheet/import/importFile';
import { isBackupFile, readBackupFile } from '../../src/store/backupFile';
import { describeProduction } from '../describeProduction';
import { importProduction } from '../importProduction';
import { applyBestPlan } from './applyBestPlan';
import { renderSheet } from './renderSheet';
import { updateProduction } from './updateProduction';

const USAGE = `Usage: npm run -s inspect -- FILE [--update NEWER] [--plan [--without NAME]] [--sheet ${SHEET_TYPES.join('|')}]`;

async function inspectFile(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      update: { type: 'string' },
      plan: { type: 'boolean' },
      without: { type: 'string', multiple: true },
      sheet: { type: 'string' },
    },
  });
  if (positionals.length !== 1 || (values.without && !values.plan)) throw new Error(USAGE);
  const [path] = positionals;
  const bytes = await readFile(path);
  const opened = isBackupFile(bytes)
    ? { production: readBackupFile(bytes), problems: [] }
    : await importProduction(bytes, suggestTitle(basename(path)));
  const { production: imported, ...report } =
    values.update === undefined
      ? opened
      : await updateProduction(opened.production, await readFile(values.update));
  const production = values.plan ? applyBestPlan(imported, values.without ?? []) : imported;
  if (values.sheet !== undefined) return renderSheet(production, values.sheet);
  return JSON.stringify({ ...describeProduction(production), ...report }, null, 2);
}

inspectFile().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
