import { memoize } from 'es-toolkit/function';
import { countBy, uniq } from 'es-toolkit/array';
import { normalizeName } from '../../../format/text';
import type { RecordType } from '../../../production/schema';
import { unquoteLiteral } from '../../workbookFormat';
import { isCapitalized, splitLooks } from '../cells/lookText';
import { splitDressers, splitNames, type DresserList } from '../cells/peopleText';
import { isPlaceholder, removeBrackets } from '../cellText';
import type { ColumnField } from '../columns/columnFields';
import { quoteText } from '../importLog';
import { getGroupText, type RowGroup } from '../rows/rowGroups';
import type { SheetContext } from '../sheetContext';

/** How one sheet writes names, which no single cell shows. */
export type NameConventions = {
  /** False if a comma separates a surname from a first name. */
  isCommaSeparator: boolean;
  hasPerformerLists: boolean;
  /** True if text after a performer's name, as in "Orla (Bess)", is a role. */
  hasRoleSuffixes: boolean;
  isLookPairExpected: boolean;
  /** Tells names from duties by the dressers of the whole sheet. */
  parseDressers: (text: string) => DresserList;
};

const SURNAME_FIRST_PATTERN = /^[^,&/+;\n]+,[^,&/+;\n]+$/;

export function isSurnameFirst(text: string): boolean {
  return SURNAME_FIRST_PATTERN.test(removeBrackets(text)) && !/ and /i.test(text);
}

/** Removes the role from "Orla (Bess)" or "Orla as Bess", and from "Orla / Bess" if `heading` names both. */
export function removeRole(text: string, heading: string): string {
  const separator = /(actor|performer|name).*(character|role)/i.test(heading)
    ? /\/| as | [-–—] |\n|:/
    : / as | [-–—] /;
  return removeBrackets(text).split(separator)[0].trim() || text;
}

function askYesOrNo(
  { log }: SheetContext,
  id: string,
  text: string,
  [yesLabel, noLabel]: [string, string],
  isLikely: boolean,
): boolean {
  const options = [
    { value: 'yes', label: yesLabel },
    { value: 'no', label: noLabel },
  ];
  return log.askQuestion({ id, text, options, answer: isLikely ? 'yes' : 'no' }) === 'yes';
}

function choosePerformerConventions(
  texts: readonly string[],
  context: SheetContext,
): Pick<NameConventions, 'isCommaSeparator' | 'hasPerformerLists' | 'hasRoleSuffixes'> {
  const heading = context.columns.getHeading('performer');
  const roleExample = texts.find((text) => removeRole(text, heading) !== text);
  const commaTexts = texts.filter(isSurnameFirst);
  const listExample = texts.find(
    (text) => splitNames(removeRole(text, heading)).length > 1 && !isSurnameFirst(text),
  );
  const singleNames = new Set(texts.filter((text) => !isSurnameFirst(text)).flatMap(splitNames));
  const firstNameCounts = countBy(commaTexts, (text) => `:${splitNames(text)[1]}`);
  const hasCommaList =
    commaTexts.length <= Math.max(1, texts.length / 2) ||
    Object.values(firstNameCounts).some((count) => count > 2) ||
    commaTexts.some(
      (text) =>
        splitNames(text).some((name) => singleNames.has(name) || context.isKnownName('performer', name)) ||
        splitNames(text).every((name) => name.includes(' ')),
    );
  const askAboutList = (id: string, example: string | undefined, isLikely: boolean): boolean =>
    example !== undefined &&
    askYesOrNo(
      context,
      id,
      `Is ${quoteText(example)} more than one performer?`,
      ['Yes, a change for each', 'No, one name'],
      isLikely,
    );
  return {
    isCommaSeparator: askAboutList('performerComma', commaTexts[0], hasCommaList),
    hasPerformerLists: askAboutList('performerList', listExample, true),
    hasRoleSuffixes:
      roleExample !== undefined &&
      askYesOrNo(
        context,
        'performerRole',
        `What is the performer in ${quoteText(roleExample)} called?`,
        [quoteText(removeRole(roleExample, heading)), quoteText(roleExample)],
        true,
      ),
  };
}

/** True for "Maid/Queen" and "maid to queen", but not for "Black/white suit" or "Look 2 - Gown". */
function hasMatchingHalves(text: string): boolean {
  const pair = splitLooks(text, true);
  const isNumberedLook = /^\w{0,5} ?#?\d+\w? [-–—] \D+$/.test(text);
  return pair !== null && isCapitalized(pair.fromLook) === isCapitalized(pair.toLook) && !isNumberedLook;
}

/** "Maid / Queen" is two looks under a heading such as "Change", or if the whole column is written so. */
function chooseLookConvention(texts: readonly string[], context: SheetContext): boolean {
  const example = texts.find((text) => splitLooks(text, true) && !splitLooks(text, false));
  if (example === undefined) return false;
  // One cell such as "Black/White suit" is no evidence of a convention.
  const isLoneCompound = texts.length === 1 && /\S\/\S+ [a-z]/.test(example);
  const isLikely =
    /change|\b(from|to|off|out|old)\b/i.test(context.columns.getHeading('looks')) ||
    (texts.every(hasMatchingHalves) && !isLoneCompound);
  return askYesOrNo(
    context,
    'lookPair',
    `Is ${quoteText(example)} two looks?`,
    ['Yes, from and to', 'No, the look put on'],
    isLikely,
  );
}

export function chooseNameConventions(groups: readonly RowGroup[], context: SheetContext): NameConventions {
  const { columns, isKnownName } = context;
  const listTexts = (field: ColumnField, type: RecordType): string[] =>
    columns.format === 'appCsv'
      ? []
      : uniq(groups.map((group) => getGroupText(group, field, columns))).filter(
          (text) => text !== '' && !isPlaceholder(text) && !isKnownName(type, unquoteLiteral(text) ?? text),
        );
  const dresserTexts = listTexts('dressers', 'dresser');
  const dresserKeys = new Set(
    dresserTexts.flatMap((text) => splitDressers(text, () => false).names).map(normalizeName),
  );
  const isDresser = (name: string): boolean =>
    dresserKeys.has(normalizeName(name)) || isKnownName('dresser', name);
  return {
    ...choosePerformerConventions(listTexts('performer', 'performer'), context),
    isLookPairExpected: chooseLookConvention(listTexts('looks', 'look'), context),
    parseDressers: memoize((text: string) => splitDressers(text, isDresser)),
  };
}
