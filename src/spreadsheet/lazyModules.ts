/* eslint-disable @typescript-eslint/no-require-imports -- Inline requires are how React Native defers a module. */

// Unlike import(), these never fetch a chunk, so a file can be read with no connection to a development server.

export function loadXlsxModule(): typeof import('hucre/xlsx') {
  return require('hucre/xlsx');
}

export function loadOdsModule(): typeof import('hucre/ods') {
  return require('hucre/ods');
}

export function loadCsvModule(): typeof import('hucre/csv') {
  return require('hucre/csv');
}

export function loadZipModule(): typeof import('fflate') {
  return require('fflate');
}
