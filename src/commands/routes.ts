import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RecordType } from '../production/schema';
import type { ChangeCriteria } from '../schedule/changeFilters';
import type { Interval } from '../schedule/intervals';
import type { TimelineView } from '../timeline/timelineView';

export type TabParams = {
  /** With `usedRecord`, only the changes that use that record are listed. */
  Changes: { usedRecord?: { type: RecordType; id: string } } | undefined;
  Conflicts: undefined;
  'Run Sheet': undefined;
  Setup: undefined;
};

export type RootParams = {
  Productions: undefined;
  About: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
  /** A `changeId` that is not in the production starts a new change. "Save and next" keeps to `criteria`. */
  ChangeEditor: { changeId: string; criteria?: ChangeCriteria };
  Reorder: undefined;
  /** Without `changeIds` the user picks the cue from which to shift. */
  Shift: { changeIds?: string[] };
  ConflictPairs: { resourceId: string; interval: Interval };
  Timeline: TimelineView;
  DresserPlan: { absentId?: string };
  PerformerCover: { absentId: string };
  /** `fileUri` is a file that another app handed over. */
  Import: { target: 'new' | 'open'; fileUri?: string };
  Export: undefined;
  Rehearse: { changeId: string };
  RunThrough: undefined;
  Wings: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export function useRootNavigation(): NativeStackNavigationProp<RootParams> {
  return useNavigation();
}
