import type { NamedRecords } from '../namedRecords';

const PIECES_BY_PERFORMER: Record<string, Record<string, string[]>> = {
  Ada: {
    Hippolyta: ['Breastplate, straps loose', 'Braided wig', 'Boots, unlaced'],
    Titania: ['Gown, puddled with zip open', 'Silver wig', 'Slippers'],
  },
  Femi: { Theseus: ['Coat with sash tacked on'], Oberon: ['Leaf cloak', 'Antlers and four pins'] },
  Noor: {
    Egeus: ['Robe and chain', 'Beard'],
    Quince: ['Apron and cap', 'Six scrolls'],
    Puck: ['Jerkin', 'Ears, freshly taped'],
  },
  Bo: { Flute: ['Smock', 'Boots'], Fairy: ['Wings', 'Garland'], Thisbe: ['Dress, poppers open', 'Plaits'] },
  Ivo: {
    Bottom: ['Dungarees', 'Neckerchief'],
    Ass: ['Head, chin strap open', 'Hooves', 'Tail on its clip'],
    Pyramus: ['Tin helmet', 'Cloak', 'Wooden sword'],
  },
};

export const SAMPLE_RECORDS: NamedRecords = {
  performers: Object.entries(PIECES_BY_PERFORMER).map(([name, looks]) => ({
    name,
    role: Object.keys(looks).join(' / '),
  })),
  looks: Object.entries(PIECES_BY_PERFORMER).flatMap(([performer, looks]) =>
    Object.entries(looks).map(([name, pieces]) => ({ performer, name, garmentNotes: pieces.join('\n') })),
  ),
  stations: [
    { name: 'SL booth', area: 'SL', locationNote: 'Under the fly floor ladder' },
    { name: 'SR booth', area: 'SR', locationNote: 'Behind the prompt desk' },
    { name: 'Crossover', area: 'Upstage', capacity: 2, locationNote: 'Behind the cyc' },
  ],
  dressers: [{ name: 'Sam' }, { name: 'Kim' }, { name: 'Zoë' }],
  walks: [
    { areas: ['SL', 'SR'], durationSec: 14 },
    { areas: ['SL', 'Upstage'], durationSec: 6 },
    { areas: ['SR', 'Upstage'], durationSec: 8 },
  ],
};
