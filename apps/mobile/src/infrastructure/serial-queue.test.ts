import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { createSerialQueue } from './serial-queue';

test('a task starts only after the one before it has finished', async () => {
  const enqueueTask = createSerialQueue();
  const events = [];

  await Promise.all([
    enqueueTask(async () => {
      await yieldToEventLoop();
      events.push('first finished');
    }),
    enqueueTask(async () => events.push('second started')),
  ]);

  expect(events).toEqual(['first finished', 'second started']);
});

test('a failure reaches only its own caller', async () => {
  const enqueueTask = createSerialQueue();
  const failedTask = enqueueTask(() => Promise.reject(new Error('task failed')));
  const laterTask = enqueueTask(async () => 'result');

  await expect(failedTask).rejects.toThrow('task failed');
  await expect(laterTask).resolves.toBe('result');
});
