// This package throws on import where its native module is absent, so only the release entry point imports this file.
import { trigger } from 'react-native-haptic-feedback';

export function triggerWarningHaptic(): void {
  // Phones are silenced backstage, and by default the library skips the haptic in Android's silent mode.
  trigger('notificationWarning', { ignoreAndroidSystemSettings: true });
}
