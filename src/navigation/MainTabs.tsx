import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapScreen } from '../screens/map/MapScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import { NewsScreen } from '../screens/news/NewsScreen';
import { RoutesScreen } from '../screens/routes/RoutesScreen';
import { WeatherScreen } from '../screens/weather/WeatherScreen';
import { WeatherSearchButton } from '../screens/weather/WeatherSearchButton';
import { useSignOutCountStore } from '../stores/accountStore';
import { useTheme } from '../theme';
import { TabIcon } from './TabIcon';
import type { TabParamList } from './types';
import { useHeaderOptions } from './useHeaderOptions';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { colors, sizes, typography } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const headerOptions = useHeaderOptions();
  const signOutCount = useSignOutCountStore(state => state.signOutCount);
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        ...headerOptions,
        tabBarIcon: ({ focused }) => <TabIcon name={route.name} isFocused={focused} />,
        tabBarActiveTintColor: colors.primaryText,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        // Both bars have a fixed height.
        headerTitleAllowFontScaling: false,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: 'System', ...typography.captionStrong },
        tabBarStyle: { height: sizes.tabBarHeight + bottom, backgroundColor: colors.surface },
      })}
    >
      {/* These tabs hold the places that the user has looked at. */}
      <Tab.Group navigationKey={String(signOutCount)}>
        <Tab.Screen name="Map" component={MapScreen} options={{ title: t('tabs.map'), headerShown: false }} />
        <Tab.Screen name="Routes" component={RoutesScreen} options={{ title: t('tabs.routes') }} />
        <Tab.Screen
          name="Weather"
          component={WeatherScreen}
          options={{
            title: t('tabs.weather'),
            headerTitle: t('weather.title'),
            headerRight: () => <WeatherSearchButton />,
          }}
        />
      </Tab.Group>
      <Tab.Screen name="News" component={NewsScreen} options={{ title: t('tabs.news') }} />
      <Tab.Screen name="Menu" component={MenuScreen} options={{ title: t('tabs.menu') }} />
    </Tab.Navigator>
  );
}
