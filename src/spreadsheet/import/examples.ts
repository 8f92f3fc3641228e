/** A small sheet that shows the user one layout that can be imported. */
export type SheetExample = { title: string; description: string; rows: string[][] };

export const SHEET_EXAMPLES: readonly SheetExample[] = [
  {
    title: 'A list of changes',
    description: 'Also reads exits, entrances, stations, dressers and steps.',
    rows: [
      ['Cue', 'Actor', 'From', 'To', 'Length'],
      ['Q3', 'Ada', 'Maid', 'Queen', '0:45'],
    ],
  },
  {
    title: 'Who is on in which scene',
    description: 'With looks or with ticks. The changes are found for you.',
    rows: [
      ['Actor', '1.1', '1.2', '1.3'],
      ['Ada', 'Maid', 'Queen', 'Queen'],
      ['Bo', 'Cook', '', 'Ghost'],
    ],
  },
  {
    title: 'A costume plot',
    description: 'The pieces become each look’s garment notes.',
    rows: [
      ['Actor', 'Scene', 'Look', 'Pieces'],
      ['Ada', '1.1', 'Maid', 'Apron'],
      ['Ada', '1.2', 'Queen', 'Crown'],
    ],
  },
  {
    title: 'A running order',
    description: 'Each number is a look.',
    rows: [
      ['Number', 'Length', 'Cast'],
      ['Opening', '2:25', 'Ada, Bo'],
      ['Sailors', '1:40', 'Ada'],
    ],
  },
];
