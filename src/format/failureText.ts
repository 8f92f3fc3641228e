import { truncateText } from './text';

const MAX_QUOTED_LENGTH = 140;

/** The patterns match the errors of SQLite, POSIX, Cocoa, Expo's modules and the web's storage APIs. */
const KNOWN_CAUSES = [
  {
    pattern:
      /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|Code=640\b|QuotaExceeded/i,
    text: 'Storage is full, so free some space.',
  },
  {
    pattern: /permission|EACCES|EPERM|read-?only|Code=513\b/i,
    text: 'The device refused access to its storage.',
  },
  { pattern: /timed out/i, text: 'The device took too long.' },
];

/** Explains a failed storage or file operation to the user. An unknown cause is quoted, not guessed. */
export function describeFailure(error: unknown): string {
  const knownCause = KNOWN_CAUSES.find(({ pattern }) => pattern.test(String(error)));
  if (knownCause) return knownCause.text;
  const message = error instanceof Error ? error.message : String(error);
  // Expo's modules append each underlying error to the message, so the last one is the cause.
  const rootMessage = message.replace(/^[^]*Caused by: /, '').trim();
  return rootMessage
    ? `The device reported “${truncateText(rootMessage, MAX_QUOTED_LENGTH)}”.`
    : 'The device gave no reason.';
}
