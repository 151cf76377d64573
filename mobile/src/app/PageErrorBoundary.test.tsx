import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { PageErrorBoundary } from './PageErrorBoundary';

const Stack = createNativeStackNavigator();
const WorkingPage = () => null;
const CrashingPage = () => {
  throw new Error('Render failed');
};

it('offers a way back from a page that crashes', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const navigationRef = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenLayout={PageErrorBoundary}>
        <Stack.Screen name="Working" component={WorkingPage} />
        <Stack.Screen name="Crashing" component={CrashingPage} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

  act(() => navigationRef.navigate('Crashing'));
  await screen.findByText('Something went wrong');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(navigationRef.getCurrentRoute().name).toBe('Working');
});
