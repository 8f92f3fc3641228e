import type { QuickChange } from '../production/schema';
import { useRootNavigation } from './routes';

export function useOpenChange(): (change: Pick<QuickChange, 'id'>) => void {
  const navigation = useRootNavigation();
  return (change) => navigation.navigate('ChangeEditor', { changeId: change.id });
}
