/** Returns `selectedValues` with `value` added or removed, in the order of `allValues`. */
export function toggleValue<Value>(
  selectedValues: readonly Value[],
  value: Value,
  allValues: readonly Value[],
): Value[] {
  const selection = new Set(selectedValues);
  if (selection.has(value)) selection.delete(value);
  else selection.add(value);
  return allValues.filter((each) => selection.has(each));
}
