import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CalendarDate } from '../domain/calendar';
import type { Situation } from '../domain/enums';
import type { Limits } from '../domain/limits';

/** Why the Pro sheet opened: a limit, the heads-up, or the user's own choice. */
export type ProReason = keyof Limits | 'headsUp' | 'settings';

export type TabParamList = {
  Today: undefined;
  Help: undefined;
  CarePlan: undefined;
  Progress: undefined;
};

export type RootParamList = {
  Welcome: undefined;
  Disclaimer: undefined;
  ReminderSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CheckIn: { date: CalendarDate };
  HelpFlow: { situation: Situation; memoryId?: string };
  HelpMemory: { memoryId: string };
  PartnerWords: undefined;
  Crisis: undefined;
  CareItemForm: { careItemId: string } | undefined;
  SpecialDays: undefined;
  SpecialDayForm: { specialDayId: string } | undefined;
  TopicsToAvoid: undefined;
  DayDetail: { date: CalendarDate };
  Notes: undefined;
  WeeklyReview: { weekStart: CalendarDate };
  Pro: { reason: ProReason };
  Legal: { page: 'terms' | 'privacy' | 'disclaimer' };
  Settings: undefined;
  WidgetTips: undefined;
  DeleteData: undefined;
};

export type RouteProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export function useRootNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
