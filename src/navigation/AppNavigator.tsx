import { DarkTheme, DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';

import { IconButton } from '../components/IconButton';
import { SAFETY_ACK_VERSION } from '../config/versions';
import { AccountScreen } from '../screens/account/AccountScreen';
import { BoatEditorScreen } from '../screens/boatEditor/BoatEditorScreen';
import { BoatPickerScreen } from '../screens/boatPicker/BoatPickerScreen';
import { BoatsScreen } from '../screens/boats/BoatsScreen';
import { LiveRoutingScreen } from '../screens/liveRouting/LiveRoutingScreen';
import { NewsDetailScreen } from '../screens/news/NewsDetailScreen';
import { PlannerScreen } from '../screens/planner/PlannerScreen';
import { PremiumScreen } from '../screens/premium/PremiumScreen';
import { RouteResultScreen } from '../screens/routeResult/RouteResultScreen';
import { SafetyNoticeScreen } from '../screens/safetyNotice/SafetyNoticeScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { StopPickerScreen } from '../screens/stopPicker/StopPickerScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { TermsScreen } from '../screens/terms/TermsScreen';
import { UnitsScreen } from '../screens/units/UnitsScreen';
import { UsageInstructionsScreen } from '../screens/usageInstructions/UsageInstructionsScreen';
import { useSettingsStore } from '../stores/settingsStore';
import { useTripStore } from '../stores/tripStore';
import { type Theme, useTheme } from '../theme';
import { MainTabs } from './MainTabs';
import type { StackParamList } from './types';
import { useHeaderOptions } from './useHeaderOptions';

const Stack = createNativeStackNavigator<StackParamList>();

function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { primary, background, surface, text, border } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card: surface, text, border } };
}

export function AppNavigator(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const headerOptions = useHeaderOptions();
  const hasAcceptedNotice = useSettingsStore(settings => settings.safetyAckVersion === SAFETY_ACK_VERSION);
  const hasTrip = useTripStore(({ trip }) => trip !== null);
  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <StatusBar barStyle="light-content" />
      <Stack.Navigator screenOptions={{ ...headerOptions, headerBackButtonDisplayMode: 'minimal' }}>
        {hasAcceptedNotice && hasTrip && (
          <Stack.Screen
            name="LiveRouting"
            component={LiveRoutingScreen}
            options={{ title: t('live.title'), headerShown: false, animation: 'fade' }}
          />
        )}
        {hasAcceptedNotice && !hasTrip && (
          <>
            <Stack.Screen
              name="Tabs"
              component={MainTabs}
              options={{ title: t('common.appName'), headerShown: false }}
            />
            <Stack.Screen name="Planner" component={PlannerScreen} options={{ title: t('planner.title') }} />
            <Stack.Screen
              name="Search"
              component={SearchScreen}
              options={{ title: t('search.title'), headerShown: false, animation: 'fade' }}
            />
            <Stack.Screen name="StopPicker" component={StopPickerScreen} options={{ headerShown: false }} />
            <Stack.Screen name="BoatPicker" component={BoatPickerScreen} options={{ title: t('boatPicker.title') }} />
            <Stack.Screen name="RouteResult" component={RouteResultScreen} options={{ headerShown: false }} />
            <Stack.Screen name="NewsDetail" component={NewsDetailScreen} options={{ title: t('news.detailTitle') }} />
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={({ navigation }) => ({
                title: t('signIn.title'),
                animation: 'slide_from_bottom',
                headerLeft: () => (
                  <IconButton
                    variant="header"
                    icon="close"
                    accessibilityLabel={t('common.close')}
                    onPress={navigation.goBack}
                  />
                ),
              })}
            />
            <Stack.Screen
              name="Premium"
              component={PremiumScreen}
              options={{ title: t('premium.name'), headerShown: false, animation: 'slide_from_bottom' }}
            />
            <Stack.Screen name="Account" component={AccountScreen} options={{ title: t('account.title') }} />
            <Stack.Screen name="Boats" component={BoatsScreen} options={{ title: t('boats.title') }} />
            <Stack.Screen
              name="BoatEditor"
              component={BoatEditorScreen}
              options={({ route }) => ({ title: t(route.params ? 'boatEditor.editTitle' : 'boatEditor.newTitle') })}
            />
            <Stack.Screen name="Units" component={UnitsScreen} options={{ title: t('unitSettings.title') }} />
            <Stack.Screen name="Terms" component={TermsScreen} options={{ title: t('terms.title') }} />
            <Stack.Screen name="Support" component={SupportScreen} options={{ title: t('support.title') }} />
          </>
        )}
        {!hasAcceptedNotice && (
          <Stack.Screen
            name="SafetyNotice"
            component={SafetyNoticeScreen}
            options={{ title: t('common.appName'), headerShown: false }}
          />
        )}
        <Stack.Screen
          name="UsageInstructions"
          component={UsageInstructionsScreen}
          options={{ title: t('usage.title') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
