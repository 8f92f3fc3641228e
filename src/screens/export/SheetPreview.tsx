import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { IconLine, SheetEntryCard } from '../../components/SheetEntryCard';
import { joinParts } from '../../format/text';
import type { Sheet, SheetSection } from '../../paperwork/sheet';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

const PreviewRow = memo(function PreviewRow({
  sheet,
  section,
  index,
}: {
  sheet: Sheet;
  section: SheetSection;
  index: number;
}): ReactElement {
  const { entry, transition } = sheet.getItem(section, index);
  return (
    <Column>
      {index === 0 && section.heading !== '' && (
        <Column gap="none">
          <Text role="heading" variant="title">
            {section.heading}
          </Text>
          <Text variant="caption" color="muted">
            {section.subheading} · starts a new page
          </Text>
        </Column>
      )}
      <SheetEntryCard entry={entry}>
        {sheet.type === 'stations' &&
          entry.presets.map((preset, presetIndex) => (
            <IconLine key={presetIndex} icon="square-outline" text={preset} />
          ))}
        {transition && <Notice tone="accent" text={joinParts([transition.gapText, transition.moveText])} />}
      </SheetEntryCard>
    </Column>
  );
});

/** Lists the content of `sheet` below `children`, the export options. */
export function SheetPreview({ sheet, children }: { sheet: Sheet; children: ReactNode }): ReactElement {
  const rows = useMemo(
    () => sheet.sections.flatMap((section) => section.changes.map((_, index) => ({ section, index }))),
    [sheet],
  );
  return (
    <List
      data={rows}
      renderItem={({ item }) => <PreviewRow sheet={sheet} {...item} />}
      ListHeaderComponent={
        <Column gap="md">
          {children}
          <Column gap="none">
            <Text role="heading" variant="heading">
              Preview
            </Text>
            <Text variant="caption" color="muted">
              {sheet.description} · {sheet.countsText}
            </Text>
          </Column>
        </Column>
      }
    />
  );
}
