// This package throws on import where its native module is absent, so only the release entry point imports this file.
import { trigger } from 'react-native-haptic-feedback';

export function triggerWarningHaptic(): void {
  trigger('notificationWarning');
}
