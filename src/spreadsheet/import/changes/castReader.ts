import { uniqBy } from 'es-toolkit/array';
import { joinParts, normalizeName, splitParts } from '../../../format/text';
import { isLookSequence, splitLooks, type LookPair } from '../cells/lookText';
import { splitNames } from '../cells/peopleText';
import { isPlaceholder, isSameText } from '../cellText';
import type { Cell, CellReader } from './cellReader';
import { isSurnameFirst, removeRole, type NameConventions } from './nameConventions';

function readPerformers(reader: CellReader, conventions: NameConventions): string[] {
  const firstNameCell = reader.getCell('performer');
  const cell = {
    ...firstNameCell,
    text: joinParts([firstNameCell.text, reader.getCell('surname').text], ' '),
  };
  let names = [cell.text];
  if (!reader.isLiteralName(cell, 'performer') && !isPlaceholder(cell.text)) {
    const getName = (text: string): string =>
      conventions.hasRoleSuffixes ? removeRole(text, cell.heading) : text;
    const isList = isSurnameFirst(cell.text) ? conventions.isCommaSeparator : conventions.hasPerformerLists;
    const hasOneRole = /^[^,&;+]*$/.test(cell.text) && splitNames(getName(cell.text)).length === 1;
    names = (isList && !hasOneRole ? splitNames(cell.text) : names).map(getName);
    if (getName(cell.text) !== cell.text) reader.copyToNotes(cell);
  }
  return uniqBy(
    names.map((text) => reader.readName({ ...cell, text }, 'performer')).filter(Boolean),
    normalizeName,
  );
}

function readLookCells(reader: CellReader, { isLookPairExpected }: NameConventions): Cell[] {
  const separateCells = [reader.getCell('fromLook'), reader.getCell('toLook')];
  const pairCell = reader.getCell('looks');
  if (pairCell.text === '') return separateCells;
  if (separateCells.some((cell) => cell.text !== '')) {
    reader.moveToNotes(pairCell, 'is not used, because another column gives the looks');
    return separateCells;
  }
  if (isLookSequence(pairCell.text)) {
    reader.moveToNotes(pairCell, 'is more than two looks, and a change needs a row of its own');
    return separateCells;
  }
  const isOneName = isPlaceholder(pairCell.text) || reader.isLiteralName(pairCell, 'look');
  const pair = isOneName ? null : splitLooks(pairCell.text, isLookPairExpected);
  if (!pair && !isOneName && /change|\bto\b/i.test(pairCell.heading))
    reader.moveToNotes(pairCell, 'is not two looks, so it is read as the one put on');
  return [pair?.fromLook ?? '', pair?.toLook ?? pairCell.text].map((text) => ({ ...pairCell, text }));
}

/** Returns one performer's part of "Maid / Porter", or all of `cell` unless it has a part for each performer. */
function selectOwnLook(cell: Cell, performerIndex: number, performerCount: number): Cell {
  const texts = performerCount > 1 ? splitParts(cell.text, / \/ |[\n;]/) : [];
  return texts.length === performerCount ? { ...cell, text: texts[performerIndex] } : cell;
}

function readLookPair(reader: CellReader, cells: readonly Cell[]): LookPair {
  const [fromLook, toLook] = cells.map((cell) => reader.readName(cell, 'look'));
  if (toLook === '' || !isSameText(fromLook, toLook)) return { fromLook, toLook };
  reader.moveToNotes(cells[1], 'is the same as the from-look');
  return { fromLook, toLook: '' };
}

/** Returns every performer whom the row names, with their looks. A row that names nobody gives one empty entry. */
export function readCast(
  reader: CellReader,
  conventions: NameConventions,
): (LookPair & { performer: string })[] {
  const performers = readPerformers(reader, conventions);
  const lookCells = readLookCells(reader, conventions);
  if (performers.length === 0) {
    for (const cell of lookCells.filter(({ text }) => text !== ''))
      reader.moveToNotes(cell, 'is a look without a performer');
    return [{ performer: '', fromLook: '', toLook: '' }];
  }
  return performers.map((performer, index) => {
    const ownCells = lookCells.map((cell) => selectOwnLook(cell, index, performers.length));
    return { performer, ...readLookPair(reader, ownCells) };
  });
}
