import { act, renderHook } from '@testing-library/react-native';

import { UserFacingError } from '@/domain/UserFacingError';

import { useAsyncAction } from './useAsyncAction';

test('ignores a call while the action is running', async () => {
  const action = jest.fn(() => Promise.resolve());
  const { result } = renderHook(() => useAsyncAction(action));

  await act(() => Promise.all([result.current.run(), result.current.run()]));

  expect(action).toHaveBeenCalledTimes(1);
});

test('returns the message of a rejection', async () => {
  const { result } = renderHook(() => useAsyncAction(() => Promise.reject(new UserFacingError('Not allowed.'))));

  await act(() => result.current.run());

  expect(result.current.errorMessage).toBe('Not allowed.');
});

test('clears the error message when a later run succeeds', async () => {
  const action = jest.fn().mockRejectedValueOnce(new Error('first run fails')).mockResolvedValueOnce(undefined);
  const { result } = renderHook(() => useAsyncAction(action));
  await act(() => result.current.run());

  await act(() => result.current.run());

  expect(result.current.errorMessage).toBeUndefined();
});
