import { listLookChanges, proposeFromSheet } from '../../../test/support/charts';

test.each([
  [
    'other headings',
    'PERFORMER|Act/Scene|Outfit\nKit|1.1|Rags\nKit|1.2|Gown\nKit|2.1|Cloak\nTom|1.1|Suit\nTom|2.1|Suit',
  ],
  [
    'a title and blank rows',
    'Costume plot\n\nName|Sc.|Wears|Notes\nKit|I.i|Rags|Hem\nKit|I.ii|Gown\n\nKit|II.i|Cloak\nTom|I.i|Suit',
  ],
  [
    'rows in scene order',
    'Scene|Actor|Look\nThe hut|Kit|Rags\n|Tom|Suit\nThe ball|Kit|Gown\n|Tom|same\nThe road|Kit|Cloak',
  ],
  [
    'costume descriptions',
    'Actor|Role|Scene|Costume description\nKit|Ella|1|Rags\nKit|Ella|2|Gown\nKit|Ella|3|Cloak',
  ],
  ['several actors in a row', 'Actor|Scene|Costume\nKit|1|Rags\nKit & Tom|2|Gown\nKit|3|Cloak'],
  ['an actor written once', 'Actor|Scene|Costume\nKit|1|Rags\n|2|Gown\n"|3|Cloak\nTom|1|Suit'],
  ['an actor above their rows', 'Actor|Scene|Costume\nTom\n|3|Suit\nKit\n|1|Rags\n|2|Gown\n|3|Cloak'],
  [
    'actors as headings',
    'Scene|Costume|Pieces\nActor: Kit\n1|Rags|Shawl\n2|Gown|Fan\n3|Cloak|Hood\nActor: Tom\n1|Suit|Tie',
  ],
  ['rows in no order', 'Actor|Scene|Costume\nKit|1.10|Gown\nTom|1.2|Suit\nKit|Epilogue|Cloak\nKit|1.2|Rags'],
  ['an act column', 'Actor|Act|Scene|Costume\nKit|1|2|Rags\nKit|2|1|Gown\nKit|2|2|Cloak\nTom|1|1|Suit'],
  [
    'act headings',
    'Actor|Scene|Costume\nAct 1\nKit|2|Rags\nTom|1|Suit\nInterval\nAct 2\nKit|1|Gown\nKit|2|Cloak',
  ],
  [
    'a character column',
    'Actor|Character|Scene|Costume\nKit|Ella|1|Rags\nKit|Ella|2|Gown\nKit|Witch|3|Cloak',
  ],
  ['characters and no costumes', 'Actor|Scene|Role\nKit|1|Rags\nKit|2|Gown\nKit|3|Cloak'],
  ['several scenes in a cell', 'Actor|Scenes|Costume\nKit|1.1, 1.2|Rags\nKit|2.2|Cloak\nKit|1.3 & 2.1|Gown'],
  [
    'a row for each piece',
    'Actor|Scene|Costume|Item\nKit|1|Rags|Shawl\n|||Clogs\nKit|2|Gown|Fan\nKit|2|Gown|Tiara\nKit|3|Cloak|Hood\nTotal|||5',
  ],
  [
    'a dresser column',
    'Actor|Scene|Costume|Dresser\nKit|1|Rags|Pim\nKit|2|Rags|Pim\nKit|3|Gown|Pim\nKit|4|Cloak|Pim',
  ],
  [
    'check boxes',
    'Actor|Scene|Costume|Pieces|Pulled|Fitted\nKit|1|Rags|Shawl|x|x\nKit|2|Gown|Fan|x\nKit|3|Cloak|Hood||x',
  ],
  [
    'a quick-change flag',
    'Actor|Scene|Costume|Pieces|Quick change?\nKit|1|Rags|Shawl\nKit|2|Gown|Fan|Y\nKit|3|Cloak|Hood',
  ],
])('a costume plot may have %s', (_name, sheet) => {
  expect(listLookChanges(proposeFromSheet(sheet))).toEqual(['Kit: Gown > Cloak', 'Kit: Rags > Gown']);
});

test.each([
  ['lines', 'Kit|1|Rags|Shawl (grey, torn)¶Clogs'],
  ['commas', 'Kit|1|Rags|Shawl (grey, torn), Clogs'],
  ['rows', 'Kit|1|Rags|Shawl (grey, torn)\n|||Clogs'],
  ['scenes', 'Kit|1|Rags|Shawl (grey, torn)\nKit|2|Rags|Shawl (grey, torn); Clogs'],
])('pieces separated by %s become the lines of the garment notes', (_name, rows) => {
  const { content } = proposeFromSheet(`Actor|Scene|Costume|Garments\n${rows}\nKit|3|Gown`);
  expect(content.records.looks).toEqual([
    { performer: 'Kit', name: 'Rags', garmentNotes: 'Shawl (grey, torn)\nClogs' },
  ]);
});

test('titled scenes are ordered by merging the rows of every performer', () => {
  const { changes } = proposeFromSheet(
    'Actor|Scene|Costume\nKit|Hut|Rags\nKit|Road|Cloak\nTom|Hut|Suit\nTom|Ball|Suit\nTom|Road|Suit',
  );
  expect(changes).toMatchObject([{ performer: 'Kit', scenesBetweenCount: 1, isBackToBack: false }]);
});

test.each([
  'Who|When|Wearing',
  'Actor|Page|Costume',
  'Artist|Scene|What they wear',
  'Actor|Appears in|Dressed as',
])('%p heads a costume plot', (header) => {
  expect(listLookChanges(proposeFromSheet(`${header}\nKit|1|Rags\nKit|2|Rags\nKit|4|Gown`))).toEqual([
    'Kit: Rags > Gown',
  ]);
});
