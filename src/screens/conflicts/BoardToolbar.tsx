import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import type { BoardSection } from '../../schedule/conflictBoard';
import { WHOLE_SHOW_VIEW } from '../../timeline/timelineView';
import { Button } from '../../ui/Button';
import { Chip, ChipBar } from '../../ui/Chip';
import { Column, Row } from '../../ui/layout';
import { createStyleHook, SPACE } from '../../ui/theme';

/** A null `category` is all of them. */
type Props = {
  sections: readonly BoardSection[];
  category: string | null;
  onSelect: (category: string | null) => void;
  offersTimeline: boolean;
};

export function BoardToolbar({ sections, category, onSelect, offersTimeline }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  return (
    <Row gap="none">
      <Column grows>
        <ChipBar label="Section">
          <Chip label="All" isSelected={category === null} onPress={() => onSelect(null)} />
          {Object.entries(groupBy(sections, (section) => section.category)).map(([name, members]) => (
            <Chip
              key={name}
              label={`${name} ${sumBy(members, (section) => section.count)}`}
              isSelected={name === category}
              onPress={() => onSelect(name)}
            />
          ))}
        </ChipBar>
      </Column>
      {offersTimeline && (
        <Button
          variant="plain"
          label="Timeline"
          style={styles.timeline}
          onPress={() => navigation.navigate('Timeline', WHOLE_SHOW_VIEW)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  timeline: { paddingHorizontal: SPACE.md, borderRadius: 0, borderStartWidth: 1, borderColor: colors.border },
}));
