import { act, renderHook } from '@testing-library/react-native';
import { systemClock } from '@thirty-west/core/time';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { ServicesContext } from '@/shared/services';

import { HEATHROW_SAMPLE } from '../../../../../test/support/simulatorFixtures';
import { useSimulator } from '../model/useSimulator';
import { SimulatorProvider } from './SimulatorProvider';

jest.mock('expo-keep-awake');

const bridgeClient = { connect: jest.fn(() => () => {}) };

let isScreenAwake;
let simulator;

function useFakeKeepAwake() {
  useEffect(() => {
    isScreenAwake = true;
    return () => void (isScreenAwake = false);
  }, []);
}

function Providers({ children }) {
  return (
    <ServicesContext value={{ bridgeClient, clock: systemClock }}>
      <SimulatorProvider>{children}</SimulatorProvider>
    </ServicesContext>
  );
}

function receiveSample() {
  const [, listener] = bridgeClient.connect.mock.lastCall;
  act(() => listener.onSamples([HEATHROW_SAMPLE]));
}

function setAppState(appState) {
  AppState.currentState = appState;
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  act(() => onChange(appState));
}

beforeEach(() => {
  jest.useFakeTimers();
  bridgeClient.connect.mockClear();
  isScreenAwake = false;
  jest.mocked(useKeepAwake).mockImplementation(useFakeKeepAwake);
  simulator = renderHook(() => useSimulator((state) => state), { wrapper: Providers }).result;
  act(() => simulator.current.connect({ host: 'sim-pc', port: 8790 }));
});

afterEach(() => jest.useRealTimers());

it('keeps the screen awake from the first sample', () => {
  expect(isScreenAwake).toBe(false);
  receiveSample();
  expect(isScreenAwake).toBe(true);
});

it('lets the screen sleep once the aircraft is lost', () => {
  receiveSample();
  act(() => jest.advanceTimersByTime(10_000));
  expect(isScreenAwake).toBe(false);
});

it('lets the screen sleep after a disconnect', () => {
  receiveSample();
  act(() => simulator.current.disconnect());
  expect(isScreenAwake).toBe(false);
});

it('reconnects on return from the background', () => {
  receiveSample();
  setAppState('background');
  jest.setSystemTime(Date.now() + 600_000);
  setAppState('active');
  expect(bridgeClient.connect).toHaveBeenCalledTimes(2);
});
