import { upperFirst } from 'es-toolkit/string';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../format/text';
import { summarizeCarries } from '../../paperwork/parts/taskRows';
import { getSheetEntry } from '../../paperwork/sheetEntry';
import type { TrackStop } from '../../paperwork/tracks/track';
import { describeGap, describeMove, type Transition } from '../../paperwork/tracks/transition';
import { getChangeName } from '../../production/changeNames';
import type { Production } from '../../production/schema';
import { Button, ButtonRow } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme';

/** The footer is pinned, so its text is capped to leave room for the change. */
const LINE_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

function NextChange({
  production,
  transition,
}: {
  production: Production;
  transition: Transition;
}): ReactElement {
  const { change, station, marks } = getSheetEntry(production, transition.next);
  const moveText = describeMove(production, transition);
  return (
    <>
      <Text {...LINE_PROPS} variant="heading">
        Next: {joinParts([getChangeName(production, change), station], ' at ')}
      </Text>
      <Text {...LINE_PROPS} color="muted">
        {joinParts([upperFirst(describeGap(production, transition)), ...marks.map((mark) => mark.text)])}
      </Text>
      {moveText !== '' && <Text {...LINE_PROPS}>{moveText}</Text>}
    </>
  );
}

/** `stop` is undefined on a track with no changes. */
type Props = {
  production: Production;
  stop: TrackStop | undefined;
  index: number;
  onGoToIndex: (index: number) => void;
};

export function WingsFooter({ production, stop, index, onGoToIndex }: Props): ReactElement {
  return (
    <Footer>
      <Column gap="none">
        {stop && stop.carries.length > 0 && (
          <Text {...LINE_PROPS} variant="heading" color="accent">
            Carry {summarizeCarries(production, stop.carries)}
          </Text>
        )}
        {stop?.transition ? (
          <NextChange production={production} transition={stop.transition} />
        ) : (
          <Text variant="heading">{stop ? 'Last change' : 'No changes on this track'}</Text>
        )}
      </Column>
      <ButtonRow>
        <Button
          grows
          isLarge
          isRepeatable
          label="Previous"
          disabled={index === 0}
          onPress={() => onGoToIndex(index - 1)}
        />
        <Button
          isLarge
          isRepeatable
          variant="primary"
          label="Next"
          disabled={!stop?.transition}
          onPress={() => onGoToIndex(index + 1)}
          style={styles.next}
        />
      </ButtonRow>
    </Footer>
  );
}

const styles = StyleSheet.create({ next: { flexGrow: 3 } });
