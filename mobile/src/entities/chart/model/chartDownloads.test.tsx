import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/shared/services';

import { cancelChartDownload, useChartDownload, useChartDownloader } from './chartDownloads';

const editions = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ airportIcao: 'AAAA', id, url: id }));
const [firstEdition] = editions;

/** The server never responds, so each request stays open until it is aborted. */
function renderDownloader() {
  const requests = [];
  const get = (request) =>
    new Promise((_, reject) => {
      if (request.signal.aborted) return reject();
      requests.push(request);
      request.signal.addEventListener('abort', reject);
    });
  const wrapper = ({ children }) => (
    <ServicesContext value={{ backend: { get } }}>
      <QueryClientProvider client={new QueryClient()}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(
    () => ({ ...useChartDownloader(), firstDownload: useChartDownload(firstEdition) }),
    { wrapper },
  );
  return { result, requests };
}

afterEach(() => act(async () => editions.forEach(cancelChartDownload)));

describe('chart downloads', () => {
  it('send one request for a double tap', async () => {
    const { result, requests } = renderDownloader();
    await act(async () => [firstEdition, firstEdition].forEach(result.current.downloadChart));
    expect(requests).toHaveLength(1);
  });

  it('report their progress', async () => {
    const { result, requests } = renderDownloader();
    await act(async () => result.current.downloadChart(firstEdition));
    act(() => requests[0].onProgress(0.4));
    expect(result.current.firstDownload).toMatchObject({ kind: 'active', fraction: 0.4 });
  });

  it('run three at a time, and let a tapped chart pass the queue', async () => {
    const { result, requests } = renderDownloader();
    await act(async () => result.current.queueCharts(editions));
    await act(async () => result.current.downloadChart(editions[4]));
    expect(requests.map(({ path }) => path)).toEqual(['a', 'b', 'c', 'e']);
  });

  it('do not show a cancellation as a failure', async () => {
    const { result } = renderDownloader();
    await act(async () => result.current.downloadChart(firstEdition));
    await act(async () => cancelChartDownload(firstEdition));
    expect(result.current.firstDownload).toBeUndefined();
  });
});
