import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { StepFormFields } from '../../../edits/change-form/formSchema';
import type { ChangeFormValues } from '../../../edits/change-form/formValues';
import { NOT_TIMED } from '../../../format/showClock';
import { joinParts } from '../../../format/text';
import { getOwnerName } from '../../../production/changeNames';
import { Badge } from '../../../ui/Badge';
import { DragHandle } from '../../../ui/DragHandle';
import { Text } from '../../../ui/Text';
import { createStyleHook, RADIUS, SPACE } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useChangeForm } from '../formContext';
import type { StepInput } from '../useEditorFocus';
import { STEP_PLACEHOLDER, StepInputs } from './StepInputs';
import { StepOptions } from './StepOptions';

/** Where a step lies in its group of simultaneous steps. A group is drawn as one box. */
export type StepPosition = { stepId: string; startsGroup: boolean; endsGroup: boolean };

type Props = StepPosition & {
  index: number;
  isLast: boolean;
  /** Null unless this is the step being edited, the only one that mounts inputs. */
  activeInput: StepInput | null;
  onActivate: (input: StepInput) => void;
};

type TextProps = Pick<Props, 'index' | 'onActivate'> & { step: StepFormFields };

function StepText({ step, index, onActivate }: TextProps): ReactElement {
  const styles = useStyles();
  const { production } = useChangeForm();
  const { id: stepId, description, durationSec, ownerId, isWithPrevious } = step;
  const name = `Step ${index + 1}`;
  const ownerName = getOwnerName(production, ownerId);
  return (
    <>
      <DragHandle label={`Drag step ${index + 1}`} />
      <Touchable
        label={joinParts(
          [
            `${name} description`,
            description,
            ownerName && `by ${ownerName}`,
            isWithPrevious && 'with previous',
          ],
          ', ',
        )}
        onPress={() => onActivate({ stepId, field: 'description' })}
        style={styles.descriptionTarget}
      >
        <Text variant="input" color={description === '' ? 'muted' : 'text'} style={styles.description}>
          {description || STEP_PLACEHOLDER}
        </Text>
        {ownerName !== '' && <Badge text={ownerName} tone="accent" />}
      </Touchable>
      <Touchable
        label={`${name} seconds, ${durationSec === '' ? NOT_TIMED : `${durationSec} s`}`}
        onPress={() => onActivate({ stepId, field: 'durationSec' })}
        style={styles.durationTarget}
      >
        <Text variant="strong">{`${durationSec || '–'} s`}</Text>
      </Touchable>
    </>
  );
}

export function StepRow({
  stepId,
  startsGroup,
  endsGroup,
  index,
  isLast,
  activeInput,
  onActivate,
}: Props): ReactElement | null {
  const styles = useStyles();
  const step = useWatch({ compute: ({ steps }: ChangeFormValues) => steps.find(({ id }) => id === stepId) });
  // The list can render a row once more after its step is gone.
  if (!step) return null;
  return (
    <View
      style={[
        styles.box,
        startsGroup && styles.groupStart,
        endsGroup && styles.groupEnd,
        !activeInput && styles.line,
      ]}
    >
      {activeInput ? (
        <>
          <StepInputs step={step} index={index} activeInput={activeInput} />
          <StepOptions step={step} index={index} isLast={isLast} />
        </>
      ) : (
        <StepText step={step} index={index} onActivate={onActivate} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  groupStart: {
    marginTop: 2,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
  },
  groupEnd: {
    marginBottom: 3,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
  },
  line: { flexDirection: 'row' },
  descriptionTarget: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  description: { flexGrow: 1, flexBasis: 110 },
  durationTarget: {
    minWidth: 56,
    maxWidth: '40%',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.md,
  },
}));
