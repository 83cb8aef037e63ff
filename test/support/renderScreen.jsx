import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider, onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { createQueryClient } from '../../src/api/client/queryCache';
import { HOME_KEY } from '../../src/api/dashboards/queryKeys';
import UiProvider from '../../src/components/layout/UiProvider';
import { DeviceServicesContext } from '../../src/contexts/deviceServices';
import { useConnectivityStore } from '../../src/stores/connectivityStore';
import { buildHome, buildStaffHome } from '../factories/home';
import { mockResponse } from './mockApi';

const Stack = createNativeStackNavigator();

/**
 * Renders a screen as pushed over another, with `home` already cached. `navigations` records each
 * navigation to another route as `{ name, params }`; `isScreenOpen` is false once the screen went back.
 */
export function renderScreen(
  Component,
  { params, home = buildHome(), deviceServices = {} } = {},
) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(HOME_KEY, home);
  mockResponse('GET /home', home);
  const navigationRef = createNavigationContainerRef();
  const navigations = [];

  render(
    <DeviceServicesContext value={deviceServices}>
      <QueryClientProvider client={queryClient}>
        <UiProvider>
          <NavigationContainer
            ref={navigationRef}
            initialState={{
              routes: [{ name: 'Previous' }, { name: 'Tested', params }],
            }}
            onUnhandledAction={({ payload }) =>
              navigations.push({ name: payload.name, params: payload.params })
            }
          >
            <Stack.Navigator>
              <Stack.Screen name="Previous" component={View} />
              <Stack.Screen name="Tested" component={Component} />
              <Stack.Screen name="Next" component={View} />
            </Stack.Navigator>
          </NavigationContainer>
        </UiProvider>
      </QueryClientProvider>
    </DeviceServicesContext>,
  );
  return {
    queryClient,
    navigations,
    goBack: () => act(() => navigationRef.goBack()),
    coverScreen: () => act(() => navigationRef.navigate('Next')),
    getRouteName: () => navigationRef.getCurrentRoute().name,
    isScreenOpen: () => navigationRef.getCurrentRoute().name === 'Tested',
  };
}

export function setOffline() {
  onlineManager.setOnline(false);
  act(() => useConnectivityStore.setState({ hasNetwork: false }));
}

/** Like renderScreen, for a screen that first loads its record. Resolves once the skeleton is gone. */
export async function renderLoadedScreen(Component, options) {
  const view = renderScreen(Component, options);
  await waitUntilLoaded();
  return view;
}

/** Like renderScreen, signed in as staff with `permissions`, by default an admin's. */
export function renderDeskScreen(Component, { permissions, ...options } = {}) {
  return renderScreen(Component, {
    home: buildStaffHome({ permissions }),
    ...options,
  });
}

export async function renderLoadedDeskScreen(Component, options) {
  const view = renderDeskScreen(Component, options);
  await waitUntilLoaded();
  return view;
}

export function waitUntilLoaded() {
  return waitFor(() =>
    expect(
      screen.queryByRole('progressbar', { name: 'Loading' }),
    ).not.toBeOnTheScreen(),
  );
}
