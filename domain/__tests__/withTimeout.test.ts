import { TimeoutError, withTimeout } from '../withTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('withTimeout', () => {
  it('resolves with the result of the operation', async () => {
    await expect(withTimeout(Promise.resolve('result'), 1000)).resolves.toBe('result');
  });

  it('rejects with the error of the operation', async () => {
    const error = new Error('operation failed');

    await expect(withTimeout(Promise.reject(error), 1000)).rejects.toBe(error);
  });

  it('rejects with TimeoutError after timeoutMs', async () => {
    const result = withTimeout(new Promise(() => {}), 1000);

    jest.advanceTimersByTime(1000);

    await expect(result).rejects.toBeInstanceOf(TimeoutError);
  });

  it('clears its timer when the operation settles', async () => {
    await withTimeout(Promise.resolve(), 1000);
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });
});
