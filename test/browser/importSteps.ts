import { getSamplePath } from '../support/samples';

/** Starts on the Productions list or in the production menu. */
export async function pasteCells(app, text) {
  await app.tap('Import a spreadsheet');
  await app.fillField('Pasted cells', text);
  await app.tap('Read pasted cells');
}

/** Starts on the Productions list or in the production menu. */
export async function pickSample(app, fileName) {
  await app.tap('Import a spreadsheet');
  await app.pickFile('Choose a file', getSamplePath(fileName));
}
