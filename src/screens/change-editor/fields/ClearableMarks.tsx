import type { ReactElement } from 'react';
import { CHANGE_FIELDS } from '../../../production/changeFields';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createStyleHook, RADIUS, SPACE } from '../../../ui/theme';
import { useChangeForm, useFormValues } from '../formContext';

const MARKS = [
  { field: 'isBackToBack', explanation: 'On again in this scene or the next.' },
  { field: 'isUnrehearsed', explanation: 'A cover has taken over this change.' },
] as const;

/** The marks that a scene chart or a cover left on the change. */
export function ClearableMarks(): ReactElement[] {
  const styles = useStyles();
  const { editForm } = useChangeForm();
  const flags = useFormValues('isBackToBack', 'isUnrehearsed');
  return MARKS.filter(({ field }) => flags[field]).map(({ field, explanation }) => (
    <Row key={field} style={styles.mark}>
      <Text grows variant="caption" color="warning" style={styles.text}>
        <Text variant="label" color="warning">
          {CHANGE_FIELDS[field].label}.
        </Text>{' '}
        {explanation}
      </Text>
      <Button
        variant="plain"
        label="Clear"
        aria-label={`Clear ${CHANGE_FIELDS[field].label}`}
        onPress={() => editForm((values) => ({ ...values, [field]: false }))}
      />
    </Row>
  ));
}

const useStyles = createStyleHook((colors) => ({
  mark: {
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.warningSoft,
  },
  text: { paddingVertical: SPACE.xs },
}));
