import {
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type StackNavigationState,
  type StackRouterOptions,
  useNavigation,
  withLayoutContext,
} from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { NativeStackView } from 'expo-router/native-stack';
import {
  type ParamListBase,
  type StackActionHelpers,
  StackActions,
  useNavigationBuilder,
} from 'expo-router/react-navigation';
import { type ReactNode, useEffect } from 'react';

import { type TabStackOptions, TabStackRouter } from '@/lib/tab-stack-router';

function TabStackNavigator({ id, lists, children }: TabStackOptions & { id?: string; children: ReactNode }) {
  const tab = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const { NavigationContent, navigation, ...view } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    TabStackOptions & StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(TabStackRouter, {
    id,
    lists,
    children,
    // Lists swap in place, and details slide in over them.
    screenOptions: ({ route }) => ({ headerShown: false, animation: lists.includes(route.name) ? 'none' : 'default' }),
  });
  const { key, index } = view.state;

  useEffect(
    () =>
      tab.addListener('tabPress', () => {
        if (index === 0 || !tab.isFocused()) return;
        // A frame later, so that the list doesn't also take this press and scroll to its top.
        requestAnimationFrame(() => navigation.dispatch({ ...StackActions.popToTop(), target: key }));
      }),
    [tab, navigation, key, index],
  );

  return (
    <NavigationContent>
      <NativeStackView {...view} navigation={navigation} />
    </NavigationContent>
  );
}

/** The layout of a tab with detail screens. It is a custom navigator because Expo Router's `Stack` takes no router. */
export const TabStack = withLayoutContext(TabStackNavigator);
