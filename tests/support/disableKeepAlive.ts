// Jest blocks the event loop for seconds while it loads modules. A pooled connection that an emulator has closed
// meanwhile would then be reused, and the request would fail with "other side closed".
const fetchWithKeepAlive = fetch;

globalThis.fetch = (input, options) => {
  const request = new Request(input, options);
  request.headers.set('Connection', 'close');
  return fetchWithKeepAlive(request);
};
