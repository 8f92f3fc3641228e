import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { SAFETY_REMINDER } from '../../paperwork/sheetScope';
import { Card } from '../../ui/Card';
import { Footer } from '../../ui/Footer';
import { ScrollArea } from '../../ui/ScrollArea';
import { Text } from '../../ui/Text';

/** The first two sections are the privacy policy, which docs/privacy.md repeats for the stores. */
const SECTIONS = [
  {
    heading: 'Privacy',
    text: 'Quick Change collects nothing. It has no account, advertising, analytics or tracking, and it never uses the network. Your productions stay on this device and are left out of its cloud backup.',
  },
  {
    heading: 'Your files',
    text: 'A production leaves this device only in a file that you share, and only to where you send it. Deleting a production, or the app, deletes its data here.',
  },
  {
    heading: 'Safety',
    text: `Timings and conflicts depend only on what you enter. ${SAFETY_REMINDER}`,
  },
];

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About Quick Change">
      <ScrollArea>
        {SECTIONS.map(({ heading, text }) => (
          <Card key={heading}>
            <Text role="heading" variant="heading">
              {heading}
            </Text>
            <Text>{text}</Text>
          </Card>
        ))}
      </ScrollArea>
      <Footer />
    </Screen>
  );
}
