import { uniqBy } from 'es-toolkit/array';
import { normalizeName } from '../../format/text';
import { resolveContinuations, splitCast } from './chartCells';
import { createAppearanceCounter } from './chartLimits';

/** Captures the exceptions, if any. */
const WHOLE_CAST_PATTERN =
  /^(?:all|every(?:one|body)|tutti|(?:the |full |whole |entire |all )?(?:company|cast)|all (?:dancers|students|performers))(?:[ ,(]+(?:except|but|minus|apart from)\b([^)]*)\)?)?$/i;

/** True for a cell that names several people. */
export function isCastList(cell: string): boolean {
  return WHOLE_CAST_PATTERN.test(cell) || splitCast(cell).length > 1;
}

/** Lists the names in each of `castCells`, with "All" and "All but Bex" written out. */
export function readCasts(castCells: readonly string[]): string[][] {
  const cells = resolveContinuations(castCells);
  const casts = cells.map((cell) => (WHOLE_CAST_PATTERN.test(cell) ? [] : splitCast(cell)));
  const company = uniqBy(casts.flat(), normalizeName).filter((name) => !WHOLE_CAST_PATTERN.test(name));
  const countAppearances = createAppearanceCounter();
  return casts.map((names, index) => {
    const match = [cells[index], ...names].map((text) => WHOLE_CAST_PATTERN.exec(text)).find(Boolean);
    countAppearances((match ? company : names).length);
    if (!match) return names;
    const absentKeys = new Set(splitCast(match[1] ?? '').map(normalizeName));
    return absentKeys.size === 0 ? company : company.filter((name) => !absentKeys.has(normalizeName(name)));
  });
}
