import { act, renderHook } from '@testing-library/react-native';
import { useOverlayFailure } from './useOverlayFailure';

test('a failure in the same render as a change of connection starts a new attempt', () => {
  const { result, rerender } = renderHook((isOnline) => useOverlayFailure('overlay.png', isOnline), {
    initialProps: true,
  });

  act(() => {
    result.current.markFailed();
    rerender(false);
  });

  expect(result.current).toMatchObject({ hasFailed: false, attemptCount: 1 });
});
