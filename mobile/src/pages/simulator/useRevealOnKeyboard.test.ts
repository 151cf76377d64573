import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { useRevealOnKeyboard } from './useRevealOnKeyboard';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: jest.requireActual('react').useEffect,
}));

it('scrolls to the child when the keyboard opens', () => {
  const scrollTo = jest.fn();
  const { result } = renderHook(() => useRevealOnKeyboard({ current: { scrollTo } }));
  result.current.onLayout({ nativeEvent: { layout: { y: 420 } } });

  DeviceEventEmitter.emit('keyboardDidShow', {});

  expect(scrollTo).toHaveBeenCalledWith({ y: 420 });
});
