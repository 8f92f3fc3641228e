import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { SelectField } from '../../../components/SelectField';
import { formatCount } from '../../../format/text';
import type { ChartChange } from '../../../spreadsheet/charts/chartChanges';

const MAX_OFFERED_SCENE_COUNT = 6;

type Props = {
  changes: readonly ChartChange[];
  value: number | null;
  onChange: (value: number | null) => void;
};

/** Chooses the most scenes that may lie between an exit and an entrance. Null is no limit. */
export function SceneGapField({ changes, value, onChange }: Props): ReactElement | null {
  const countKept = (limit: number): number =>
    changes.filter((change) => change.scenesBetweenCount <= limit).length;
  const limits = range(MAX_OFFERED_SCENE_COUNT + 1).filter(
    (limit) => limit === value || countKept(limit) < changes.length,
  );
  if (limits.length === 0) return null;
  const options = limits.map((limit) => ({
    id: String(limit),
    label:
      limit === 0
        ? 'Changes with any scene between'
        : `Changes with more than ${formatCount(limit, 'scene')} between`,
    detail: `Keeps ${formatCount(countKept(limit), 'change')}`,
  }));
  return (
    <SelectField
      label="Leave out"
      options={[
        { id: '', label: 'Nothing', detail: `Keeps ${formatCount(changes.length, 'change')}` },
        ...options,
      ]}
      value={String(value ?? '')}
      onChange={(id) => onChange(id === '' ? null : Number(id))}
    />
  );
}
