export function groupBy(items, getKey) {
  const groups = new Map()
  for (const item of items) {
    const key = getKey(item)
    if (groups.has(key)) groups.get(key).push(item)
    else groups.set(key, [item])
  }
  return groups
}

/** Counts the `sortedValues` that are less than or equal to `limit`, by binary search. */
export function countValuesUpTo(sortedValues, limit) {
  let low = 0
  let high = sortedValues.length
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (sortedValues[middle] <= limit) low = middle + 1
    else high = middle
  }
  return low
}

/** Returns the value below which `fraction` of `values` lie, or undefined for an empty array. */
export function getQuantile(values, fraction) {
  return new Float64Array(values).sort()[Math.floor(values.length * fraction)]
}
