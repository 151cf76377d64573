import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';

import { TextField } from './TextField';

jest.mock('./Icon', () => ({ Icon: () => null }));

const getInput = () => screen.getByLabelText('Altitude');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('selectTextOnFocus', () => {
  it('is set before the field has focus', () => {
    render(<TextField label="Altitude" selectTextOnFocus />);
    expect(getInput()).toHaveProp('selectTextOnFocus', true);
  });

  it('is cleared while the field has focus, so that Android selects no half-typed text', () => {
    render(<TextField label="Altitude" selectTextOnFocus />);
    fireEvent(getInput(), 'focus');
    expect(getInput()).toHaveProp('selectTextOnFocus', false);
  });
});

describe('autoFocus', () => {
  it('is left to the native input on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    render(<TextField label="Altitude" autoFocus />);
    expect(getInput()).toHaveProp('autoFocus', true);
  });

  it('is replaced by a delayed focus on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<TextField label="Altitude" autoFocus />);
    jest.runOnlyPendingTimers();

    expect(getInput()).toHaveProp('autoFocus', false);
    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });
});

it('announces its error to screen readers', () => {
  render(<TextField label="Altitude" error="Enter a number" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a number');
});
