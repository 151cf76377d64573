import {
  convertToUnitVector,
  decodeRouteGraph,
  EDGE_DIRECTIONS,
  encodeRouteGraph,
  startSearch,
} from '@thirty-west/core/route';
import { scheduleOnRN } from 'react-native-worklets';

import { createWorkletSearchThread } from './workletSearchThread';

// Runs each worklet as a phone does: from the code and the closure that Babel extracted, in a
// context that holds nothing else. A missed capture is a ReferenceError here.
jest.mock('react-native-worklets', () => {
  const { createContext, runInContext } = jest.requireActual('node:vm');
  const scheduleOnRN = jest.fn((remoteFunction, ...args) => remoteFunction.target(...args));

  function copyToRuntime(value, context) {
    if (value === scheduleOnRN || value?.isSynchronizable) return value;
    if (value?.__workletHash) {
      const worklet = runInContext(`(${value.__initData.code}\n)`, context);
      return worklet.bind({ __closure: copyToRuntime(value.__closure, context) });
    }
    // A function that is not a worklet can be passed back, but not called.
    if (typeof value === 'function') return { target: value };
    if (value instanceof ArrayBuffer) return value.slice(0);
    if (Array.isArray(value)) return value.map((element) => copyToRuntime(element, context));
    if (typeof value !== 'object' || value === null) return value;
    return Object.fromEntries(
      Object.entries(value).map(([key, field]) => [key, copyToRuntime(field, context)]),
    );
  }

  return {
    scheduleOnRN,
    createWorkletRuntime: () => createContext(),
    createSynchronizable: (value) => ({
      isSynchronizable: true,
      getBlocking: () => value,
      setBlocking: (newValue) => (value = newValue),
    }),
    runOnRuntimeAsync: async (context, worklet, ...args) =>
      copyToRuntime(worklet, context)(...copyToRuntime(args, context)),
  };
});

const NODE_COUNT = 7000;
const GAP_NODE = 3500;

/** One airway up the prime meridian with a gap in it, long enough to take several slices. */
const nodes = Array.from({ length: NODE_COUNT }, (_, node) => {
  const neighbours = [node - 1, node + 1].filter((other) => other >= 0 && other < NODE_COUNT);
  const hasEdge = node !== GAP_NODE && node + 1 < NODE_COUNT;
  return {
    point: { ident: 'FIX', kind: 'FIX', lat: node / 100, lon: 0 },
    edges: hasEdge ? [{ target: node + 1, airway: 'J1', minAltFt: 0, maxAltFt: 45_000 }] : [],
    neighbours,
  };
});
const graphBuffer = encodeRouteGraph(nodes);
const request = {
  origin: convertToUnitVector({ lat: -0.1, lon: 0 }),
  targets: [convertToUnitVector({ lat: 70.1, lon: 0 })],
  direction: EDGE_DIRECTIONS.OUTBOUND,
  flightLevel: 350,
  costModel: { directFactor: 1.5, directPenaltyNm: 1, joinPenaltyNm: 1, allowsSharpTurns: false },
};

async function createLoadedThread() {
  const thread = createWorkletSearchThread();
  await thread.loadGraph(graphBuffer);
  return thread;
}

beforeEach(() => jest.clearAllMocks());

test('the compiled worklet finds the same path in an empty context as the source does here', async () => {
  const search = startSearch(decodeRouteGraph(graphBuffer), request);
  let expectedPaths = null;
  while (!expectedPaths) expectedPaths = search.runSlice();
  const thread = await createLoadedThread();

  const paths = await thread.findPaths(request, {});

  expect(paths[0].nodes).toHaveLength(NODE_COUNT);
  expect(JSON.stringify(paths)).toBe(JSON.stringify(expectedPaths));
});

test('reports rising progress to the UI thread', async () => {
  const thread = await createLoadedThread();
  const fractions = [];

  await thread.findPaths(request, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions[0]).toBeGreaterThan(0);
  expect(fractions[1]).toBeGreaterThan(fractions[0]);
});

test('an abort stops the search after the current slice', async () => {
  const thread = await createLoadedThread();
  const controller = new AbortController();

  const search = thread.findPaths(request, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(search).rejects.toMatchObject({ name: 'AbortError' });
  expect(scheduleOnRN).toHaveBeenCalledTimes(1);
});

test('rejects a search before the graph is loaded', async () => {
  await expect(createWorkletSearchThread().findPaths(request, {})).rejects.toMatchObject({
    message: 'loadGraph must be called before findPaths',
  });
});
