import { createSerialTask } from '../../frontend/stores/serialTask';

const TASK_DURATION_MS = 100;

async function startSlowTask() {
  const task = jest.fn(() => new Promise((resolve) => setTimeout(resolve, TASK_DURATION_MS)));
  const serialTask = createSerialTask(task);
  serialTask.run();
  await jest.advanceTimersByTimeAsync(0);
  return { task, serialTask };
}

test('a request during a run waits for that run', async () => {
  const { task, serialTask } = await startSlowTask();
  serialTask.run();
  await jest.advanceTimersByTimeAsync(TASK_DURATION_MS - 1);
  expect(task).toHaveBeenCalledTimes(1);
});

test('requests during a run share one further run', async () => {
  const { task, serialTask } = await startSlowTask();
  serialTask.run();
  serialTask.run();
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(2);
});

test('abort signals the current run and drops the waiting one', async () => {
  const { task, serialTask } = await startSlowTask();
  serialTask.run();
  serialTask.abort();
  await jest.runAllTimersAsync();
  expect(task.mock.calls.map(([signal]) => signal.aborted)).toEqual([true]);
});

test('a failed run does not prevent the next', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('Failed')).mockResolvedValue('done');
  const serialTask = createSerialTask(task);
  await expect(serialTask.run()).rejects.toThrow('Failed');
  await expect(serialTask.run()).resolves.toBe('done');
});
