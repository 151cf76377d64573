import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { FloatingTabBar } from './FloatingTabBar';

test('the tab bar keeps its reported height while another screen covers it', () => {
  const reportHeight = jest.fn();
  render(
    <BottomTabBarHeightCallbackContext value={reportHeight}>
      <FloatingTabBar state={{ routes: [] }} insets={{ bottom: 0 }} />
    </BottomTabBarHeightCallbackContext>,
  );
  for (const height of [72, 0]) {
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
  }
  expect(reportHeight).toHaveBeenLastCalledWith(72);
});
