import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakeServices } from '../../test/fakes/fake-services';
import { advanceTime, press } from '../../test/launch-app';
import { Button } from '../components/Button';
import type { StackParamList } from '../navigation/routes';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ServicesContext } from '../services/services-context';
import { StoreProvider } from '../store/StoreProvider';
import { useProGate } from './use-pro-gate';

const Stack = createNativeStackNavigator<StackParamList>();
const action = jest.fn();

function GatedScreen() {
  const runWithPro = useProGate();
  return <Button label="Create" onPress={() => runWithPro(action)} />;
}

async function renderGate() {
  const services = createFakeServices();
  render(
    <ServicesContext.Provider value={services}>
      <StoreProvider>
        <SafeAreaProvider>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs" component={GatedScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </SafeAreaProvider>
      </StoreProvider>
    </ServicesContext.Provider>,
  );
  await advanceTime();
  return services;
}

afterEach(() => action.mockClear());

it('runs the action at once for a Pro user', async () => {
  const { billing } = await renderGate();
  await act(async () => billing.setPro(true));

  await press('Create');

  expect(action).toHaveBeenCalledTimes(1);
});

it('runs the action when the user leaves Paywall after a purchase', async () => {
  await renderGate();
  await press('Create');
  await press('Continue');
  expect(action).not.toHaveBeenCalled();

  await press('Let’s go');

  expect(action).toHaveBeenCalledTimes(1);
});

it('runs the action after a restore', async () => {
  const { billing } = await renderGate();
  billing.restorablePlan = 'monthly';
  await press('Create');

  await press('Restore');
  await press('Let’s go');

  expect(action).toHaveBeenCalledTimes(1);
});

it('drops the action on a dismissal, also when Pro arrives later', async () => {
  const { billing } = await renderGate();
  await press('Create');

  await press('Close');
  await act(async () => billing.setPro(true));

  expect(action).not.toHaveBeenCalled();
});

it('does not run a dismissed action with a later one', async () => {
  await renderGate();
  await press('Create');
  await press('Close');

  await press('Create');
  await press('Continue');
  await press('Let’s go');

  expect(action).toHaveBeenCalledTimes(1);
});

it('runs the action once after a double tap', async () => {
  await renderGate();
  const button = screen.getByRole('button', { name: 'Create' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await press('Continue');
  await press('Let’s go');

  expect(action).toHaveBeenCalledTimes(1);
});
