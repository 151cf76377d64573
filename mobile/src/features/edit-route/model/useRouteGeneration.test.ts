import { act, renderHook } from '@testing-library/react-native';

import { useRouteGeneration } from './useRouteGeneration';

/** Starts a search that settles only when the test says so. */
function startSearch() {
  const hook = renderHook(useRouteGeneration, { initialProps: 'first inputs' });
  const search = {};
  act(() => {
    search.outcome = hook.result.current.runSearch(
      (control) =>
        new Promise((resolve, reject) => Object.assign(search, { control, resolve, reject })),
    );
  });
  return { ...hook, search };
}

describe('useRouteGeneration', () => {
  it('reports progress', () => {
    const { result, search } = startSearch();
    act(() => search.control.onProgress(0.4));
    expect(result.current.state).toEqual({ kind: 'running', fraction: 0.4 });
  });

  it('discards a result that arrives after Cancel', async () => {
    const { result, search } = startSearch();
    act(() => result.current.cancelSearch());
    search.resolve('route');
    expect([await search.outcome, result.current.state]).toEqual([null, { kind: 'idle' }]);
  });

  it('aborts the search when the inputs change', () => {
    const { rerender, search } = startSearch();
    rerender('second inputs');
    expect(search.control.signal.aborted).toBe(true);
  });

  it('aborts the search when the screen closes', () => {
    const { unmount, search } = startSearch();
    unmount();
    expect(search.control.signal.aborted).toBe(true);
  });

  it('reports a failed search', async () => {
    const { result, search } = startSearch();
    await act(async () => search.reject(new Error('Out of memory')));
    expect(result.current.state).toEqual({ kind: 'failed' });
  });
});
