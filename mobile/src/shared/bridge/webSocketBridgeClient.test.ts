import { webSocketBridgeClient } from './webSocketBridgeClient';

let socket;
let listener;
let closeConnection;

beforeEach(() => {
  socket = { close: jest.fn() };
  listener = { onOpen: jest.fn(), onSamples: jest.fn(), onClose: jest.fn() };
  globalThis.WebSocket = jest.fn(() => socket);
  closeConnection = webSocketBridgeClient.connect({ host: 'fd00::20', port: 8790 }, listener);
});

it('puts an IPv6 host in brackets', () => {
  expect(WebSocket).toHaveBeenCalledWith('ws://[fd00::20]:8790');
});

it.each([
  ['an invalid line', '{"t":"fuel"}'],
  ['a binary frame', new ArrayBuffer(8)],
])('does not count %s as a sample', (_name, data) => {
  socket.onmessage({ data });
  expect(listener.onSamples).not.toHaveBeenCalled();
});

it('closes a socket that opens after it was abandoned', () => {
  closeConnection();
  socket.onopen();
  expect(socket.close).toHaveBeenCalledTimes(2);
  expect(listener.onOpen).not.toHaveBeenCalled();
});
