import { MAX_SEGMENT_COUNT, MAX_SEGMENT_FIX_COUNT, openFixQueue } from '~/location/fix-queue';

import { createFakeStorage } from '../fakes/storage';

const OWNER = { userId: 'u_1', orgId: 'org_1' };

const openQueue = (storage = createFakeStorage()) => openFixQueue({ storage, reportError: jest.fn() });
const createFixes = (count) => Array.from({ length: count }, (_, index) => ({ recordedAtMs: index }));

async function drainQueue(queue) {
  const fixes = [];
  for (
    let segment;
    (segment = queue.getNewestSegment(OWNER.userId));
    await queue.acknowledgeSegment(segment)
  ) {
    fixes.unshift(...segment.fixes);
  }
  return fixes;
}

test('fixes survive a restart', async () => {
  const storage = createFakeStorage();
  await (await openQueue(storage)).appendFixes(OWNER, createFixes(250));

  expect(await drainQueue(await openQueue(storage))).toEqual(createFixes(250));
});

test('acknowledged fixes do not return after a restart', async () => {
  const storage = createFakeStorage();
  const queue = await openQueue(storage);
  await queue.appendFixes(OWNER, createFixes(250));
  await drainQueue(queue);

  expect(await drainQueue(await openQueue(storage))).toEqual([]);
});

test('a full queue drops its oldest fixes', async () => {
  const queue = await openQueue();
  const fixes = createFixes((MAX_SEGMENT_COUNT + 1) * MAX_SEGMENT_FIX_COUNT);

  await queue.appendFixes(OWNER, fixes);

  expect(await drainQueue(queue)).toEqual(fixes.slice(MAX_SEGMENT_FIX_COUNT));
});

test('what is appended during an upload stays queued', async () => {
  const queue = await openQueue();
  await queue.appendFixes(OWNER, [{ recordedAtMs: 1 }]);
  const uploaded = queue.getNewestSegment(OWNER.userId);
  await queue.appendFixes(OWNER, [{ recordedAtMs: 2 }]);
  await queue.appendStop(OWNER, 3);

  await queue.acknowledgeSegment(uploaded);

  expect(queue.getNewestSegment(OWNER.userId)).toMatchObject({
    fixes: [{ recordedAtMs: 2 }],
    stoppedAtMs: 3,
  });
});

test('fixes for two organisations never share a segment', async () => {
  const queue = await openQueue();
  await queue.appendFixes(OWNER, createFixes(2));
  await queue.appendFixes({ ...OWNER, orgId: 'org_2' }, createFixes(1));

  expect(queue.getNewestSegment(OWNER.userId)).toMatchObject({ orgId: 'org_2', fixes: createFixes(1) });
});

test('a full disk loses no fix while the app runs', async () => {
  const queue = await openQueue({
    ...createFakeStorage(),
    setItem: () => Promise.reject(new Error('disk full')),
  });

  await queue.appendFixes(OWNER, createFixes(2));

  expect(await drainQueue(queue)).toEqual(createFixes(2));
});
