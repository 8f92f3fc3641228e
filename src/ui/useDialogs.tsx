import { Button, type ButtonVariant } from './Button';
import { Dialog } from './Dialog';
import { DialogList } from './DialogList';
import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';
import { useShowOverlay, type ShowOverlay } from './OverlayProvider';
import { QuestionDialog, type Question, type QuestionDetail } from './QuestionDialog';
import { Spinner } from './Spinner';
import { waitForPaint } from './waitForPaint';

type MenuItem = {
  label: string;
  icon: IconName;
  detail?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  onSelect: () => unknown;
};
type Confirmation = Omit<Question<never>, 'answers'> & { confirmLabel: string; variant?: ButtonVariant };

export type Dialogs = {
  askQuestion: <Value>(question: Question<Value>) => Promise<Value | undefined>;
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  alert: (title: string, message: string, details?: QuestionDetail[]) => Promise<void>;
  showMenu: (title: string, items: MenuItem[]) => Promise<void>;
  /** Blocks input and shows an activity indicator until `task` settles. */
  runWithProgress: <Value>(title: string, task: () => Value | Promise<Value>) => Promise<Value>;
};

function createDialogs(showOverlay: ShowOverlay): Dialogs {
  const askQuestion: Dialogs['askQuestion'] = (question) =>
    showOverlay((close) => <QuestionDialog {...question} onClose={close} />);
  return {
    askQuestion,
    confirm: async ({ confirmLabel, variant, ...question }) =>
      (await askQuestion({ ...question, answers: [{ label: confirmLabel, value: true, variant }] })) ?? false,
    alert: (title, message, details) =>
      askQuestion({ title, message, details, answers: [], dismissLabel: 'OK' }),
    async showMenu(title, items) {
      const selected = await showOverlay<MenuItem>((close) => (
        <Dialog
          title={title}
          onDismiss={close}
          buttons={<Button grows label="Cancel" onPress={() => close()} />}
        >
          <DialogList
            data={items}
            renderItem={({ item }) => (
              <OptionRow
                label={item.label}
                detail={item.detail}
                icon={item.icon}
                color={item.isDestructive ? 'danger' : undefined}
                disabled={item.disabled}
                onPress={() => close(item)}
              />
            )}
          />
        </Dialog>
      ));
      await selected?.onSelect();
    },
    runWithProgress(title, task) {
      const result = waitForPaint().then(task);
      void showOverlay((close) => {
        result.then(
          () => close(),
          () => close(),
        );
        return (
          <Dialog title={title}>
            <Spinner label={title} />
          </Dialog>
        );
      });
      return result;
    },
  };
}

export function useDialogs(): Dialogs {
  return createDialogs(useShowOverlay());
}
