/**
 * @jest-environment jsdom
 * @jest-environment-options {"url": "https://walkie.example.com/invite/ABCD2345"}
 */
import Bugsnag from '@bugsnag/browser';

import { notifyClient, startBugsnagClient } from '~/adapters/bugsnag-client';
import { ApiError, NETWORK_ERROR_CODE } from '~/api/api-error';

const client = startBugsnagClient(Bugsnag, { apiKey: '0'.repeat(32), logger: null });

function getReportBody(error) {
  return new Promise((resolve) => {
    jest.spyOn(XMLHttpRequest.prototype, 'send').mockImplementation(resolve);
    notifyClient(client, 'Testing', error);
  });
}

test('a report names the operation and the error', async () => {
  const [event] = JSON.parse(await getReportBody(new TypeError("Cannot read property 'id' of null"))).events;

  expect(event).toMatchObject({
    context: 'Testing',
    exceptions: [{ errorClass: 'TypeError', message: "Cannot read property 'id' of null" }],
  });
});

test.each(['ann@example.com', 'eyJhbGc.eyJzaWQ.c2ln', '45.273518', '492817', 'WXYZ6789', '"Ann Berg"'])(
  'a report omits %s in a message',
  async (text) => {
    expect(await getReportBody(new Error(`refused ${text} here`))).toContain('refused [REDACTED] here');
  },
);

test("a report omits the page's address, the device's id and the IP address", async () => {
  const body = await getReportBody(new Error('failed'));

  const [event] = JSON.parse(body).events;
  expect(body).not.toContain('ABCD2345');
  expect([event.device.id, event.user.id, event.request.clientIp]).toEqual([
    undefined,
    '[REDACTED]',
    '[REDACTED]',
  ]);
});

test('a report omits the fields of a thrown value that is not an Error', async () => {
  expect(await getReportBody({ displayName: 'Ann Berg' })).not.toContain('Ann Berg');
});

test('a lost connection is not reported', () => {
  const notify = jest.fn();

  notifyClient({ notify }, 'Testing', new ApiError({ code: NETWORK_ERROR_CODE, message: 'Network Error' }));

  expect(notify).not.toHaveBeenCalled();
});
