const STEP_MULTIPLIERS = [1, 2, 3, 5];

/** Returns the smallest round whole step with which `sectionCount` sections reach `maxValue`. */
export function getAxisStep(maxValue: number, sectionCount: number): number {
  const minStep = Math.max(1, maxValue / sectionCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  return multiplier * magnitude;
}
