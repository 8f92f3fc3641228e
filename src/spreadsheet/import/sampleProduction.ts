import { approveChanges } from '../../edits/approval';
import type { EditContext } from '../../edits/edit';
import { createProduction } from '../../edits/productions';
import type { Production } from '../../production/schema';
import { hasApprovalIssues } from '../../schedule/changeIssues';
import { applyImport } from './applyImport';
import { parseDelimitedText } from './delimitedText';
import { interpretTable } from './interpretation';

// "Horns" overruns by 5 s, and Sam is on both "LX 41" and "End 2.2".
const SAMPLE_PLOT = `Cue|Start|Length|Performer|From → To|Station|Dressers|Steps|Notes
LX 8|8:10|1:30|Noor|Egeus → Quince|SL booth|Sam|Robe and chain off (10s); Beard off (15s); Apron and cap on (20s); Hand over scrolls (5s)|
LX 14|19:20|1:15|Ada|Hippolyta → Titania|SR booth|Kim, Zoë|Breastplate off (10s); Step into gown (16s); Swap wig, move mic (16s); Shoes (8s)|Gown puddled before the half.
LX 15|19:45|0:45|Femi|Theseus → Oberon|SL booth|Sam|Coat and sash off (9s); Leaf cloak on (16s); Antlers on, check pins (16s)|
End 1.2|21:00|1:00|Noor|Quince → Puck|SL booth|Sam|Apron and cap off (8s); Jerkin on (10s); Ears on (12s)|
LX 41|44:45|0:45|Bo|Fairy → Flute|SR booth|Sam|Wings off (8s); Smock on (12s); Boots (12s)|
End 2.2|45:10|1:00|Noor|Puck → Quince|SL booth|Sam|Ears off (10s); Jerkin off (8s); Apron and cap on (20s)|
Translated|50:30|0:35|Ivo|Bottom → Ass|Crossover|Kim, Zoë|Head on, clear the mic (12s); Hooves on (8s); Tail on (5s)|Ivo can barely see: walk him to the entrance.
LX 58|57:40|0:50|Noor|Quince → Puck|SL booth|Sam|Apron and cap off (8s); Jerkin on (10s); Ears on (12s)|
Horns|1:19:00|0:45|Ada|Titania → Hippolyta|SR booth|Kim, Zoë|Crown and cloak off (8s); Breastplate on (14s); Swap wig, move mic (16s); Shoes (12s)|
LX 77|1:19:00|0:45|Femi|Oberon → Theseus|SL booth|Sam|Antlers off (8s); Leaf cloak off (6s); Coat and sash on (18s)|
Wall exit|1:38:30|0:40|Bo|Flute → Thisbe|SR booth|Kim|Dress over smock (14s); Plaits on (11s)|
Bergomask|1:47:15|1:10|Ada|Hippolyta → Titania|SR booth|Kim, Zoë|Breastplate off (10s); Step into gown (16s); Swap wig, move mic (16s); Shoes (8s)|`;

const ROLES: Record<string, string> = {
  Ada: 'Hippolyta / Titania',
  Femi: 'Theseus / Oberon',
  Noor: 'Egeus / Quince / Puck',
  Bo: 'Flute / Fairy',
  Ivo: 'Bottom',
};

const LOCATION_NOTES: Record<string, string> = {
  'SR booth': 'Behind the prompt desk',
  'SL booth': 'Under the fly floor ladder',
  Crossover: 'Upstage centre, behind the cyc',
};

const GARMENT_NOTES: Record<string, string> = {
  Titania: 'Gown puddled, zip open\nSilver wig on its block\nSlippers, heels to the wall',
  Hippolyta: 'Breastplate, straps loose\nBraided wig on its block\nBoots unlaced',
  Oberon: 'Leaf cloak on the hook\nAntlers and four pins',
  Theseus: 'Coat with sash tacked on',
  Puck: 'Jerkin\nEars, freshly taped',
  Quince: 'Apron and cap\nSix scrolls',
  Ass: 'Head, chin strap open\nHooves\nTail on its clip',
  Thisbe: 'Dress, poppers open\nPlaits',
};

export function createSampleProduction(context: EditContext): Production {
  const { proposal } = interpretTable(parseDelimitedText(SAMPLE_PLOT));
  const empty = createProduction({ title: 'A Midsummer Night’s Dream', venue: 'Sample show' }, context);
  const imported = applyImport(empty, proposal, context);
  const clearChanges = imported.changes.filter((change) => !hasApprovalIssues(imported, change));
  return {
    ...approveChanges(imported, clearChanges, context),
    performers: imported.performers.map((performer) => ({ ...performer, role: ROLES[performer.name] })),
    stations: imported.stations.map((station) => ({
      ...station,
      locationNote: LOCATION_NOTES[station.name],
    })),
    looks: imported.looks.map((look) => ({ ...look, garmentNotes: GARMENT_NOTES[look.name] ?? '' })),
  };
}
