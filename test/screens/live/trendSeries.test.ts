import { listValueTicks, splitAtGaps } from '@/src/features/terminals/detail/trendSeries';

function splitMinutes(sampleMinutes, endMinute) {
  const points = sampleMinutes.map((minute) => ({ timeMs: minute * 60_000, minutes: 30 }));
  const { runs, gaps } = splitAtGaps(points, 0, endMinute * 60_000);
  return {
    runLengths: runs.map((run) => run.length),
    gaps: gaps.map(({ startMs, endMs }) => [startMs / 60_000, endMs / 60_000]),
  };
}

test('an outage breaks the line', () => {
  expect(splitMinutes([0, 5, 10, 70, 75], 80)).toEqual({ runLengths: [3, 2], gaps: [[10, 70]] });
});

test('an hourly feed is one line', () => {
  expect(splitMinutes([0, 60, 120], 150)).toEqual({ runLengths: [3], gaps: [] });
});

test('silence before the first sample and after the last is a gap', () => {
  expect(splitMinutes([100, 105], 200).gaps).toEqual([
    [0, 100],
    [105, 200],
  ]);
});

test.each([
  [0, [0, 10, 20, 30]],
  [61, [0, 30, 60, 90]],
])('the value axis for a maximum of %i is %j', (maxMinutes, expected) => {
  expect(listValueTicks(maxMinutes)).toEqual(expected);
});
