import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Interval, ResourceType } from '../schedule/schedule';

export type RootParams = {
  Productions: undefined;
  Home: undefined;
  /** A `changeId` that is not in the production starts a new change, prefilled from `sourceId` if given. */
  ChangeEditor: { changeId: string; sourceId?: string };
  Reorder: undefined;
  /** Without `changeIds` the user picks the cue from which to shift. */
  Shift: { changeIds?: string[] };
  ConflictPairs: { resourceId: string; interval: Interval };
  /** A null `viewport` is the whole show. */
  Timeline: { laneType: ResourceType; viewport: Interval | null };
  DresserPlan: { absentId?: string };
  Import: { target: 'new' | 'open' };
  Export: undefined;
  Rehearse: { changeId: string };
  RunThrough: undefined;
  Wings: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export function useRootNavigation(): NativeStackNavigationProp<RootParams> {
  return useNavigation();
}
