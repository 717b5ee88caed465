import { expect, test } from './app';
import { grandTour } from './grand-tour';

test('a tour of every feature asks only for the app’s own files, and sends nothing', async ({
  app,
  page,
  browser,
  context,
  baseURL,
}) => {
  test.slow();
  const requests = [];
  // A context hears its pages, their workers and the service worker.
  context.on('request', (request) =>
    requests.push({ method: request.method(), url: new URL(request.url()) }),
  );
  page.on('websocket', (socket) => requests.push({ method: 'socket', url: new URL(socket.url()) }));
  await grandTour({ app, page, browser });

  const network = requests.filter(({ url }) => url.protocol !== 'data:' && url.protocol !== 'blob:');
  const leaks = network.filter(({ method, url }) => {
    const carriesData = [...url.searchParams.keys()].some((key) => key !== '__WB_REVISION__');
    return url.origin !== baseURL || method !== 'GET' || carriesData;
  });
  expect(leaks.map(({ method, url }) => `${method} ${url}`)).toEqual([]);
  expect(network.some(({ url }) => url.pathname.endsWith('.worker'))).toBe(true);
  expect(await context.cookies()).toEqual([]);
});
