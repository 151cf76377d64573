import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { webViewHtmlHost } from '@/shared/pdf/webViewHtmlHost';
import { ServicesContext } from '@/shared/services';

import { ChartDocument } from './ChartDocument';

const mockPostMessage = jest.fn();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const services = {
  htmlHost: { ...webViewHtmlHost, readViewerHtml: async () => '<html></html>' },
  documentFiles: { readBase64: async (fileUri) => `content of ${fileUri}` },
};

const findWebView = () => screen.findByLabelText('VOR-A');
const getLastCommand = () => JSON.parse(mockPostMessage.mock.lastCall[0]);

async function emitViewerEvent(event) {
  const webView = await findWebView();
  await act(async () =>
    fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify(event) } }),
  );
}

beforeEach(() => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ChartDocument chart={{ title: 'VOR-A', fileUri: 'charts/a.pdf' }} />
      </QueryClientProvider>
    </ServicesContext>,
    { createNodeMock: () => ({ postMessage: mockPostMessage }) },
  );
});

describe("a chart in the phone's web view", () => {
  it('gets the local file once the page is ready', async () => {
    await emitViewerEvent({ type: 'ready' });
    expect(getLastCommand()).toMatchObject({ type: 'open', base64: 'content of charts/a.pdf' });
  });

  it.each(['renderProcessGone', 'contentProcessDidTerminate'])(
    'returns to its page after %s',
    async (eventName) => {
      await emitViewerEvent({ type: 'drawn', pageCount: 2 });
      fireEvent.press(screen.getByLabelText('Next page'));
      const endedWebView = await findWebView();

      fireEvent(endedWebView, eventName);
      await emitViewerEvent({ type: 'ready' });

      expect((await findWebView()) === endedWebView).toBe(false);
      expect(getLastCommand()).toMatchObject({ type: 'open', view: { pageNumber: 2 } });
    },
  );

  it('says what to update when the page cannot start', async () => {
    await emitViewerEvent({ type: 'unsupported' });
    expect(screen.getByText(/Android System WebView/)).toBeOnTheScreen();
  });
});
