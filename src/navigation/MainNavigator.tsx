import { CommonActions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  memo,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { resolveDeepLink, usePendingLinkStore } from './deepLinks';
import { featureScreens, type FeatureParamList } from './featureScreens';
import { navigationRef } from './navigationRef';
import { useNavigationTheme } from './navigationTheme';
import { TabNavigator } from './TabNavigator';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

function usePendingLinkNavigation(isReady: boolean): void {
  const url = usePendingLinkStore(state => state.url);
  useEffect(() => {
    if (!isReady || !url) {
      return;
    }
    usePendingLinkStore.setState({ url: null });
    const route = resolveDeepLink(url, featureScreens);
    if (route) {
      navigationRef.dispatch(CommonActions.navigate(route.name, route.params));
    }
  }, [isReady, url]);
}

export const MainNavigator = memo(
  function MainNavigatorContent(): ReactElement {
    const [isReady, setIsReady] = useState(false);
    usePendingLinkNavigation(isReady);

    return (
      <NavigationContainer
        ref={navigationRef}
        theme={useNavigationTheme()}
        documentTitle={{ enabled: false }}
        onReady={() => setIsReady(true)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(featureScreens).map(
            ([name, { component, options }]) => (
              <Stack.Screen
                key={name}
                name={name as keyof FeatureParamList}
                component={component as ComponentType}
                options={options}
              />
            ),
          )}
        </Stack.Navigator>
      </NavigationContainer>
    );
  },
);
