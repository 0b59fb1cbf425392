import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps } from 'react';

import { DeletedAssetWatcher } from '@/components/shell/DeletedAssetWatcher';
import { TabBar, TABS } from '@/components/shell/TabBar';

/** Lets `router.dismissTo` reach another tab. Tabs would otherwise ignore it. */
const withDismissTo: ComponentProps<typeof Tabs>['UNSTABLE_router'] = (tabs) => ({
  getStateForAction: (state, action, config) =>
    tabs.getStateForAction(state, action.type === 'POP_TO' ? { ...action, type: 'NAVIGATE' } : action, config),
});

export function TabsLayout() {
  return (
    <>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
        UNSTABLE_router={withDismissTo}
      >
        {Object.keys(TABS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <DeletedAssetWatcher />
    </>
  );
}
