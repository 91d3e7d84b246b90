import isEqual from 'lodash/isEqual';

/** The top-level fields of `after` whose values differ from those in `before`. */
export function getChangedFields<Fields extends object>(
  before: NoInfer<Fields>,
  after: Fields
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in after) {
    if (!isEqual(before[name], after[name])) changes[name] = after[name];
  }
  return changes;
}
