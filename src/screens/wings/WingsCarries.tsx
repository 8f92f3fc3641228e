import type { ReactElement } from 'react';
import { IconLine } from '../../components/sheetEntryParts';
import { getRowText } from '../../paperwork/parts/sheetRows';
import { createCarryRow } from '../../paperwork/parts/taskRows';
import type { SheetFilter } from '../../paperwork/sheetScope';
import { getReaderId } from '../../paperwork/stepText';
import type { AssignedCarry } from '../../paperwork/tracks/carryAssignment';
import type { Production } from '../../production/schema';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

type Props = {
  production: Production;
  title: string;
  carries: readonly AssignedCarry[];
  filter: SheetFilter;
};

export function WingsCarries({ production, title, carries, filter }: Props): ReactElement | null {
  if (carries.length === 0) return null;
  return (
    <Card>
      <Text variant="heading" color="accent">
        {title}
      </Text>
      {carries.map((carry) => (
        <IconLine
          key={carry.use.id}
          isLarge
          icon="walk"
          text={getRowText(createCarryRow(production, carry, getReaderId(filter)))}
        />
      ))}
    </Card>
  );
}
