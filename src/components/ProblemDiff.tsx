import { useMemo, type ReactElement } from 'react';
import { formatCount } from '../format/text';
import type { Production } from '../production/schema';
import { describeCues, describeResource, type ConflictPair } from '../schedule/conflicts';
import { findNewProblems } from '../schedule/problemDiff';
import { Button } from '../ui/Button';
import { Column } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/theme';
import { useDialogs } from '../ui/useDialogs';
import { CueListNotice } from './CueListNotice';

const MAX_INLINE_PAIR_COUNT = 4;

type Props = { previous: Production; next: Production };

function NewProblems({ previous, next, verb, tone }: Props & { verb: string; tone: Tone }): ReactElement {
  const dialogs = useDialogs();
  const { overruns, pairs, pairCount } = useMemo(() => findNewProblems(previous, next), [previous, next]);
  const title = `${formatCount(pairCount, 'conflict')} ${verb}`;
  const describeOverlap = (pair: ConflictPair): string =>
    `${describeResource(next, pair)}, ${pair.overlapSec} s`;

  function showAllPairs(): void {
    const details = pairs.map((pair) => ({
      heading: describeCues(pair),
      listLines: () => [describeOverlap(pair)],
    }));
    void dialogs.alert(
      title,
      pairs.length < pairCount ? `The first ${pairs.length} are listed.` : '',
      details,
    );
  }

  return (
    <Column gap="xs">
      <Notice tone={pairCount > 0 ? tone : 'neutral'} text={title} />
      {pairs.slice(0, MAX_INLINE_PAIR_COUNT).map((pair, index) => (
        <Text key={index} variant="caption" color="muted">
          {describeCues(pair)} · {describeOverlap(pair)}
        </Text>
      ))}
      {pairCount > MAX_INLINE_PAIR_COUNT && (
        <Button variant="plain" label={`Show all ${verb}`} onPress={showAllPairs} />
      )}
      <CueListNotice
        tone={tone}
        title={`${formatCount(overruns.length, 'overrun')} ${verb}`}
        changes={overruns}
      />
    </Column>
  );
}

/** Previews the conflicts and overruns that an edit from `previous` to `next` gains and loses. */
export function ProblemDiff({ previous, next }: Props): ReactElement {
  return (
    <Column>
      <NewProblems previous={previous} next={next} verb="gained" tone="danger" />
      <NewProblems previous={next} next={previous} verb="lost" tone="success" />
    </Column>
  );
}
