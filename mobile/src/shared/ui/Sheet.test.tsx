import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, Keyboard, ScrollView, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from './Sheet';

jest.mock('./Icon', () => ({ Icon: () => null }));

const PORTRAIT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LANDSCAPE_WINDOW = { ...PORTRAIT_WINDOW, width: 844, height: 390 };

const onClose = jest.fn();

function renderSheet(window = PORTRAIT_WINDOW) {
  Dimensions.set({ window });
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheet title="Cruise altitude" footer={<Text>Done</Text>} onClose={onClose} />
    </SafeAreaInsetsContext>,
  );
}

const queryScrollingFooter = () => within(screen.UNSAFE_getByType(ScrollView)).queryByText('Done');

beforeEach(() => jest.clearAllMocks());

it.each([
  ['Android’s back button', 'requestClose'],
  ['VoiceOver’s escape gesture', 'accessibilityEscape'],
])('closes on %s', (_, eventName) => {
  renderSheet();
  fireEvent(screen.getByText('Cruise altitude'), eventName);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('dismisses a keyboard that was open before it', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderSheet();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('keeps its footer outside the scroll view in portrait', () => {
  renderSheet(PORTRAIT_WINDOW);
  expect(screen.getByText('Done')).toBeOnTheScreen();
  expect(queryScrollingFooter()).toBeNull();
});

it('scrolls its footer in landscape, to leave room for a field above the keyboard', () => {
  renderSheet(LANDSCAPE_WINDOW);
  expect(queryScrollingFooter()).toBeOnTheScreen();
});
