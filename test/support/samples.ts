import { readFileSync } from 'node:fs';
import { importProduction } from '../../scripts/importProduction';

export function getSamplePath(fileName: string) {
  return `test/fixtures/samples/${fileName}`;
}

export function readExpected(fileName: string) {
  return JSON.parse(readFileSync(getSamplePath(fileName.replace(/\.\w+$/, '.expected.json')), 'utf8'));
}

export async function importSample(fileName: string) {
  return (await importProduction(readFileSync(getSamplePath(fileName)), fileName.replace(/\.\w+$/, '')))
    .production;
}
