import { createTaskQueues } from '@/engine/task-queues';

import { silenceWarnings } from '../support/phone';

silenceWarnings();

test('a failed task that nothing awaits is logged', async () => {
  const { createQueue, waitUntilIdle } = createTaskQueues();
  const error = new Error('Unexpected reading');
  void createQueue()(() => Promise.reject(error));
  await waitUntilIdle();
  expect(console.warn).toHaveBeenCalledWith('Queued task failed', error);
});
