import { getAxisStep } from './chartScale';

it.each([
  [0, 1],
  [4, 1],
  [5, 2],
  [21, 10],
  [950, 300],
])('reaches %i in four sections of %i', (maxValue, expectedStep) => {
  expect(getAxisStep(maxValue, 4)).toBe(expectedStep);
});
