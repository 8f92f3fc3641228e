import { describeFailure } from './failureText';

test.each([
  new Error('database or disk is full (code 13 SQLITE_FULL)'),
  new Error('write failed: ENOSPC (No space left on device)'),
  new Error('Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "Das Volume ist voll."'),
  new DOMException('Setting the value exceeded the quota.', 'QuotaExceededError'),
])('%s means that storage is full', (error) => {
  expect(describeFailure(error)).toBe('Storage is full, so free some space.');
});

test.each([
  ["Missing 'READ' permission for accessing the file.", 'The device refused access to its storage.'],
  ['printToFileAsync timed out after 120000 ms', 'The device took too long.'],
  ['disk I/O error', 'The device reported “disk I/O error”.'],
  [
    "Call to function 'share' has been rejected.\n→ Caused by: No activity",
    'The device reported “No activity”.',
  ],
  ['', 'The device gave no reason.'],
])('%p is not blamed on free space', (message, expected) => {
  expect(describeFailure(new Error(message))).toBe(expected);
});
