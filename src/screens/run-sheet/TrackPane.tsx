import type { ReactElement } from 'react';
import { SheetPreview } from '../../components/SheetPreview';
import { summarizeTrack } from '../../paperwork/parts/trackParts';
import { buildSheet } from '../../paperwork/sheet';
import type { SheetScope } from '../../paperwork/sheetScope';
import { buildTrack } from '../../paperwork/tracks/track';
import { getRecords } from '../../production/records';
import type { Production } from '../../production/schema';
import { workspaceUpdated } from '../../store/openProductionSlice';
import { useAppDispatch } from '../../store/storeHooks';
import { List } from '../../ui/List';
import { OptionRow } from '../../ui/OptionRow';
import { SectionHeading } from '../../ui/SectionHeading';

const GROUPS = [
  { type: 'dresser', title: 'Dressers' },
  { type: 'performer', title: 'Performers' },
] as const;

function PeopleList({ production }: { production: Production }): ReactElement {
  const dispatch = useAppDispatch();
  const people = GROUPS.flatMap(({ type, title }) =>
    getRecords(production, type).map(({ id, name }, index) => ({
      type,
      id,
      name,
      heading: index === 0 ? title : '',
    })),
  );
  return (
    <List
      data={people}
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={null}
      renderItem={({ item: { type, id, name, heading } }) => (
        <>
          {heading !== '' && <SectionHeading>{heading}</SectionHeading>}
          <OptionRow
            icon="person-outline"
            label={name}
            detail={summarizeTrack(buildTrack(production, { type, id }))}
            onPress={() => dispatch(workspaceUpdated({ sheetFilter: { type, id } }))}
          />
        </>
      )}
    />
  );
}

/** Beside the Run Sheet on a tablet: the people to filter by, or the chosen person's whole track. */
export function TrackPane({
  production,
  scope,
}: {
  production: Production;
  scope: SheetScope;
}): ReactElement {
  if (!scope.filter) return <PeopleList production={production} />;
  const type = scope.filter.type === 'dresser' ? 'tracks' : 'performers';
  return (
    <SheetPreview
      key={scope.filter.id}
      sheet={buildSheet(production, scope, type, new Date(production.updatedAt))}
    />
  );
}
