import { HEATHROW_SAMPLE } from '../../../../../test/support/simulatorFixtures';
import { createSimulatorStore } from './simulatorStore';

const ADDRESS = { host: 'sim-pc', port: 8790 };

let sockets;
let store;

const getState = () => store.getState().state;
const getLatestSocket = () => sockets.at(-1);

function receiveSample() {
  getLatestSocket().onOpen();
  getLatestSocket().onSamples([HEATHROW_SAMPLE]);
}

/** Time passes, but no timer runs. */
function suspendApp(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  const client = {
    connect(address, listener) {
      const socket = { ...listener, address, close: jest.fn() };
      sockets.push(socket);
      return socket.close;
    },
  };
  store = createSimulatorStore(client, { now: () => new Date() });
  store.getState().connect(ADDRESS);
});

afterEach(() => jest.useRealTimers());

describe('an attempt that the pilot started', () => {
  it('is connecting until the first sample', () => {
    getLatestSocket().onOpen();
    expect(getState()).toBe('connecting');
    receiveSample();
    expect(store.getState()).toMatchObject({
      ...ADDRESS,
      state: 'connected',
      lastSampleAt: new Date(),
    });
  });

  it('returns to disconnected when refused, and does not retry', () => {
    getLatestSocket().onClose();
    jest.advanceTimersByTime(60_000);
    expect(store.getState()).toMatchObject({ state: 'disconnected', wasRefused: true });
    expect(sockets).toHaveLength(1);
  });

  it('counts as refused after 10 s without an answer', () => {
    jest.advanceTimersByTime(10_000);
    expect(store.getState()).toMatchObject({ state: 'disconnected', wasRefused: true });
  });

  it('waits for a flight when the bridge answers without samples', () => {
    getLatestSocket().onOpen();
    jest.advanceTimersByTime(600_000);
    expect(getState()).toBe('lost');
    receiveSample();
    expect(getState()).toBe('connected');
  });

  it('closes the socket of the attempt before it', () => {
    store.getState().connect({ host: 'other-pc', port: 1 });
    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets[1].address).toEqual({ host: 'other-pc', port: 1 });
  });
});

describe('once samples have come', () => {
  beforeEach(receiveSample);

  it('is lost exactly 10 s after the last sample', () => {
    jest.advanceTimersByTime(7000);
    receiveSample();
    jest.advanceTimersByTime(9999);
    expect(getState()).toBe('connected');
    jest.advanceTimersByTime(1);
    expect(getState()).toBe('lost');
  });

  it('retries every 5 s while lost', () => {
    jest.advanceTimersByTime(10_000 + 4999);
    expect(sockets).toHaveLength(2);
    jest.advanceTimersByTime(1);
    expect(sockets).toHaveLength(3);
    jest.advanceTimersByTime(50_000);
    expect(sockets).toHaveLength(13);
  });

  it('keeps one socket open at a time', () => {
    jest.advanceTimersByTime(60_000);
    expect(sockets.filter(({ close }) => close.mock.calls.length === 0)).toEqual([
      getLatestSocket(),
    ]);
  });

  it('is lost only at 10 s when the connection closes and a retry is refused', () => {
    getLatestSocket().onClose();
    jest.advanceTimersByTime(9999);
    getLatestSocket().onClose();
    expect(getState()).toBe('connected');
    jest.advanceTimersByTime(1);
    getLatestSocket().onClose();
    expect(store.getState()).toMatchObject({ state: 'lost', wasRefused: false });
  });

  it('is never lost when the first retry succeeds', () => {
    getLatestSocket().onClose();
    jest.advanceTimersByTime(5000);
    receiveSample();
    jest.advanceTimersByTime(9000);
    expect(getState()).toBe('connected');
    expect(sockets).toHaveLength(2);
  });

  it('keeps the last position while lost', () => {
    jest.advanceTimersByTime(60_000);
    expect(store.getState().trail.lastSample).toBe(HEATHROW_SAMPLE);
  });

  it('reports the bridge as reachable until a retry goes unanswered', () => {
    jest.advanceTimersByTime(10_000);
    getLatestSocket().onOpen();
    jest.advanceTimersByTime(5000);
    expect(store.getState().isBridgeReachable).toBe(true);
    jest.advanceTimersByTime(5000);
    expect(store.getState().isBridgeReachable).toBe(false);
  });

  it('adds every sample of a frame to the trail', () => {
    getLatestSocket().onSamples([
      { ...HEATHROW_SAMPLE, lat: 51.48 },
      { ...HEATHROW_SAMPLE, lat: 51.48, lon: -0.46 },
    ]);
    expect(store.getState().trail.segments[0]).toHaveLength(3);
  });

  it('stops retrying and clears the trail on disconnect', () => {
    jest.advanceTimersByTime(20_000);
    store.getState().disconnect();
    expect(store.getState()).toMatchObject({ state: 'disconnected', trail: null });
    expect(getLatestSocket().close).toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('reconnects at once after a long time in the background', () => {
    getLatestSocket().onClose();
    suspendApp(600_000);
    store.getState().resume();
    expect(getState()).toBe('lost');
    expect(sockets).toHaveLength(2);
  });

  it('keeps its socket after a moment in the background', () => {
    suspendApp(2000);
    store.getState().resume();
    expect(getState()).toBe('connected');
    expect(sockets).toHaveLength(1);
  });

  it('stays disconnected on return from the background', () => {
    store.getState().disconnect();
    store.getState().resume();
    expect(sockets).toHaveLength(1);
  });
});
