import * as v from 'valibot';
import { CLOCK_FORMAT_MESSAGE, parseClock } from '../format/showClock';
import { fieldSchemas } from '../production/fieldSchemas';

export const trimmedText = v.pipe(v.string(), v.trim());
/** Text that is not a whole number becomes NaN, which the next schema rejects with its own message. */
export const integerText = v.pipe(
  trimmedText,
  v.transform((text) => (/^\d+$/.test(text) ? Number(text) : NaN)),
);
const clockText = v.pipe(
  v.string(),
  v.transform((text) => parseClock(text) ?? NaN),
  v.number(CLOCK_FORMAT_MESSAGE),
);

export const timeTextSchemas = {
  windowStartSec: v.pipe(clockText, fieldSchemas.windowStartSec),
  windowLengthSec: v.pipe(clockText, fieldSchemas.windowLengthSec),
  waitSec: v.pipe(clockText, fieldSchemas.waitSec),
  durationSec: v.pipe(integerText, fieldSchemas.stepDurationSec),
};

/** Returns the seconds typed in a time field, or null while `text` is not valid for it. */
export function parseTimeField(field: keyof typeof timeTextSchemas, text: string): number | null {
  const result = v.safeParse(timeTextSchemas[field], text);
  return result.success ? result.output : null;
}

export const productionFormSchema = v.object({
  title: v.pipe(trimmedText, fieldSchemas.title),
  venue: v.pipe(trimmedText, fieldSchemas.venue),
});
