import { renderHook } from '@testing-library/react-native';
import { advanceTime } from '../../test/launch-app';
import { useDisplayedPosition } from './use-displayed-position';

it('advances correctly when the UI clock is an hour ahead of JavaScript’s', async () => {
  const { current: display } = renderHook(() =>
    useDisplayedPosition(6000),
  ).result;
  display.setActive(true);
  for (let positionMs = 0; positionMs < 1000; positionMs += 50) {
    const timeMs = performance.now() - 3_600_000;
    display.followAnchor({ positionMs, timeMs, rate: 1 });
    await advanceTime(50);
  }
  expect(Math.abs(display.positionMs.get() - 1000)).toBeLessThan(20);
});
