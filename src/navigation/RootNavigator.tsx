import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useI18n } from '../i18n/I18nContext';
import { CareItemFormScreen } from '../screens/carePlan/CareItemFormScreen';
import { TopicsToAvoidScreen } from '../screens/carePlan/TopicsToAvoidScreen';
import { CrisisScreen } from '../screens/help/CrisisScreen';
import { HelpFlowScreen } from '../screens/help/HelpFlowScreen';
import { HelpMemoryScreen } from '../screens/help/HelpMemoryScreen';
import { PartnerWordsScreen } from '../screens/help/PartnerWordsScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { DisclaimerScreen } from '../screens/onboarding/DisclaimerScreen';
import { ReminderSetupScreen } from '../screens/onboarding/ReminderSetupScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { ProScreen } from '../screens/pro/ProScreen';
import { DayDetailScreen } from '../screens/progress/DayDetailScreen';
import { NotesScreen } from '../screens/progress/NotesScreen';
import { WeeklyReviewScreen } from '../screens/progress/WeeklyReviewScreen';
import { DeleteDataScreen } from '../screens/settings/DeleteDataScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { WidgetTipsScreen } from '../screens/settings/WidgetTipsScreen';
import { SpecialDayFormScreen } from '../screens/specialDays/SpecialDayFormScreen';
import { SpecialDaysScreen } from '../screens/specialDays/SpecialDaysScreen';
import { CheckInScreen } from '../screens/today/CheckInScreen';
import { useAppState } from '../store/hooks';
import { useColors, useIsDark } from '../ui/theme/theme';
import { ModalRouteLayout, RouteLayout } from './RouteLayout';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useOpenTodayOnPress } from './useOpenTodayOnPress';

const Stack = createNativeStackNavigator<RootParamList>();

// An iPad centers a sheet, whose footer would then not line up with the keyboard.
const MODAL_PRESENTATION = Platform.OS === 'ios' && Platform.isPad ? 'fullScreenModal' : 'modal';

const ONBOARDING_ROUTES = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
    <Stack.Screen name="ReminderSetup" component={ReminderSetupScreen} />
  </>
);

const MAIN_ROUTES = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="HelpFlow" component={HelpFlowScreen} />
    <Stack.Screen name="HelpMemory" component={HelpMemoryScreen} />
    <Stack.Screen name="Crisis" component={CrisisScreen} />
    <Stack.Screen name="SpecialDays" component={SpecialDaysScreen} />
    <Stack.Screen name="DayDetail" component={DayDetailScreen} />
    <Stack.Screen name="Notes" component={NotesScreen} />
    <Stack.Screen name="WeeklyReview" component={WeeklyReviewScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="WidgetTips" component={WidgetTipsScreen} />
    <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
    {/* Opened from the Pro sheet, these become modals too, provided they set no `presentation`. */}
    <Stack.Group screenLayout={({ children }) => <ModalRouteLayout>{children}</ModalRouteLayout>}>
      <Stack.Screen name="TopicsToAvoid" component={TopicsToAvoidScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Group>
    <Stack.Group
      screenOptions={{ presentation: MODAL_PRESENTATION }}
      screenLayout={({ children }) => <ModalRouteLayout>{children}</ModalRouteLayout>}
    >
      <Stack.Screen name="CareItemForm" component={CareItemFormScreen} />
      <Stack.Screen name="SpecialDayForm" component={SpecialDayFormScreen} />
      <Stack.Screen name="PartnerWords" component={PartnerWordsScreen} />
      <Stack.Screen name="Pro" component={ProScreen} />
    </Stack.Group>
    <Stack.Screen
      name="CheckIn"
      component={CheckInScreen}
      options={{ presentation: 'transparentModal', animation: 'fade' }}
    />
  </>
);

export function RootNavigator(): ReactElement {
  const { direction } = useI18n();
  const { background } = useColors();
  const isDark = useIsDark();
  const isMotionReduced = useReducedMotion();
  const isSetUp = useAppState((state) => state.settings.disclaimerAccepted);
  const isLocked = useAppState((state) => state.isLocked);
  const navigationRef = useNavigationContainerRef<RootParamList>();
  useOpenTodayOnPress(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          gestureEnabled: !isLocked,
          animation: isMotionReduced ? 'none' : 'default',
        }}
        screenLayout={({ children }) => <RouteLayout>{children}</RouteLayout>}
      >
        {isSetUp ? MAIN_ROUTES : ONBOARDING_ROUTES}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
