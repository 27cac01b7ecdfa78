import { formatAxisTick, listAxisTicks } from './chartScale';

test.each([
  [0, ['£10', '£0']],
  [9000, ['£100', '£75', '£50', '£25', '£0']],
  [180_000, ['£2k', '£1.5k', '£1k', '£500', '£0']],
  [400_001, ['£6k', '£4k', '£2k', '£0']],
])('the axis for %i pence is %j', (maxPence, expectedLabels) => {
  expect(listAxisTicks(maxPence).map(formatAxisTick)).toEqual(expectedLabels);
});
