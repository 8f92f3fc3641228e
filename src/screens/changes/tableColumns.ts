export type CellName =
  | 'cue'
  | 'start'
  | 'status'
  | 'performer'
  | 'looks'
  | 'station'
  | 'team'
  | 'stationAndTeam'
  | 'bar'
  | 'totals'
  | 'buffer';

/** `cells` are stacked. Columns share the width in proportion to `weight`. */
export type TableColumn = { title: string; weight: number; cells: CellName[] };

/** Widest first. Every layout shows the same facts. */
const LAYOUTS: { minWidth: number; columns: TableColumn[] }[] = [
  {
    minWidth: 960,
    columns: [
      { title: 'Cue', weight: 96, cells: ['cue'] },
      { title: 'Exit', weight: 64, cells: ['start'] },
      { title: 'Performer', weight: 160, cells: ['performer'] },
      { title: 'Looks', weight: 170, cells: ['looks'] },
      { title: 'Where, who', weight: 130, cells: ['station', 'team'] },
      { title: 'Time', weight: 92, cells: ['bar', 'totals'] },
      { title: 'Buffer', weight: 100, cells: ['buffer'] },
      { title: 'Status', weight: 76, cells: ['status'] },
    ],
  },
  {
    minWidth: 640,
    columns: [
      { title: 'Cue', weight: 78, cells: ['cue', 'status'] },
      { title: 'Exit', weight: 52, cells: ['start'] },
      { title: 'Performer', weight: 146, cells: ['performer'] },
      { title: 'Looks', weight: 146, cells: ['looks'] },
      { title: 'Where, who', weight: 108, cells: ['station', 'team'] },
      { title: 'Buffer', weight: 96, cells: ['buffer', 'totals'] },
    ],
  },
  {
    minWidth: 560,
    columns: [
      { title: 'Cue', weight: 82, cells: ['cue', 'status'] },
      { title: 'Exit', weight: 48, cells: ['start'] },
      { title: 'Performer', weight: 204, cells: ['performer', 'looks'] },
      { title: 'Where, who', weight: 92, cells: ['station', 'team'] },
      { title: 'Buffer', weight: 104, cells: ['buffer', 'totals'] },
    ],
  },
  {
    minWidth: 400,
    columns: [
      { title: 'Cue', weight: 82, cells: ['cue', 'start', 'status'] },
      { title: 'Performer, where', weight: 192, cells: ['performer', 'looks', 'stationAndTeam'] },
      { title: 'Buffer', weight: 104, cells: ['buffer', 'totals'] },
    ],
  },
];

/** Returns undefined when `width`, in points per unit of font scale, is too narrow for a table. */
export function selectColumns(width: number): TableColumn[] | undefined {
  return LAYOUTS.find((layout) => width >= layout.minWidth)?.columns;
}
