import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { startBridge } from '../../../dev/computer/bridge';
import { createComputer } from '../../../dev/computer/computer';
import { scratchFolder } from '../../support/scratch';

const PAGE = 'http://localhost:8081';

const isAccepted = (url, headers) =>
  new Promise((resolve) =>
    new WebSocket(url, { headers }).on('open', () => resolve(true)).on('error', () => resolve(false)),
  );

test('the bridge answers only the dev page', async () => {
  const computer = await createComputer(scratchFolder());
  const bridge = await startBridge(computer, [PAGE]);
  onTestFinished(() => computer.server.close().then(bridge.close));

  expect(await isAccepted(bridge.url, { origin: PAGE })).toBe(true);
  expect(await isAccepted(bridge.url.slice(0, -1), { origin: PAGE })).toBe(false);
  expect(await isAccepted(bridge.url, { origin: 'http://localhost:8082' })).toBe(false);
  expect(await isAccepted(bridge.url, {})).toBe(false);
  expect(await isAccepted(bridge.url, { origin: PAGE, host: 'rebound.example' })).toBe(false);
});
