import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Finds Chromium at CHROMIUM_PATH or on PATH. */
export function getLaunchOptions(): LaunchOptions {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return { executablePath, args: ['--disable-quic'] };
}
