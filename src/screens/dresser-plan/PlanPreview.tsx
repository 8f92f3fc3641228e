import type { ReactElement, ReactNode } from 'react';
import { previewEdit, type Edit } from '../../edits/edit';
import { formatCount } from '../../format/text';
import { describeOutcome, listAlteredChanges } from '../../planning/planDifferences';
import type { Production } from '../../production/schema';
import { Footer } from '../../ui/Footer';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { ScrollArea } from '../../ui/ScrollArea';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { DifferenceCard } from './DifferenceCard';
import { PlanActions } from './PlanActions';
import { RemainingProblems } from './RemainingProblems';

type Props = {
  production: Production;
  /** Undefined until the user has chosen enough. */
  edit: Edit | undefined;
  /** The dresser or performer who is out, or empty. */
  absentName: string;
  /** Names the edit in the undo history. Without it, the edit can only go into a copy. */
  description?: string;
  controls?: ReactNode;
  note?: string;
  /** Renders what follows the problems that are left in `planned`. */
  renderAdvice?: (planned: Production) => ReactNode;
};

/** Shows what `edit` alters and what is still wrong afterwards, and applies it here or in a copy. */
export function PlanPreview({
  production,
  edit,
  controls,
  note,
  renderAdvice,
  ...actionProps
}: Props): ReactElement {
  const preview = edit && previewEdit(production, edit);
  if (!edit || !preview?.ok)
    return (
      <>
        <ScrollArea>
          {controls}
          {preview?.ok === false && <Notice tone="danger" text={preview.message} />}
        </ScrollArea>
        <Footer />
      </>
    );
  const planned = preview.value;
  const alteredChanges = listAlteredChanges(production, planned);
  const title =
    planned === production ? 'No better turns or teams were found' : describeOutcome(production, planned);
  return (
    <>
      <List
        data={alteredChanges}
        keyExtractor={(change) => change.id}
        renderItem={({ item }) => <DifferenceCard previous={production} next={planned} change={item} />}
        ListHeaderComponent={
          <Column>
            {controls}
            {title !== '' && (
              <Text role="heading" variant="title">
                {title}
              </Text>
            )}
            {note && planned !== production ? <Text color="muted">{note}</Text> : null}
            <RemainingProblems previous={production} next={planned}>
              {renderAdvice?.(planned)}
            </RemainingProblems>
            {alteredChanges.length > 0 && (
              <SectionHeading>{formatCount(alteredChanges.length, 'difference')}</SectionHeading>
            )}
          </Column>
        }
      />
      <PlanActions {...actionProps} production={production} planned={planned} edit={edit} />
    </>
  );
}
