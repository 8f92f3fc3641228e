import type { ReactElement } from 'react';
import type { ImportPreview } from '../../spreadsheet/import/importPreview';
import { List } from '../../ui/List';
import { SectionHeading } from '../../ui/SectionHeading';
import { ProposedChangeCard } from './ProposedChangeCard';

type Props = { preview: ImportPreview; header?: ReactElement };

export function ProposedChangeList({ preview: { result, addedChanges }, header }: Props): ReactElement {
  // A string is a section heading.
  const rows = addedChanges.flatMap((change, index) =>
    change.section !== '' && change.section !== addedChanges[index - 1]?.section
      ? [change.section, change]
      : [change],
  );
  return (
    <List
      data={rows}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <SectionHeading>{row}</SectionHeading>
        ) : (
          <ProposedChangeCard production={result} change={row} />
        )
      }
      ListHeaderComponent={header}
    />
  );
}
