const BAD_VALUES = {
  'wrong type': { unexpected: true },
  NUL: 'a\0b',
  'huge number': 1e30,
  'huge text': 'x'.repeat(60_000),
};

/** Yields `[description, copy]` for each way of replacing one value within `value` by a bad one. */
export function* generateCorruptions(value, path = '') {
  for (const [key, child] of Object.entries(value)) {
    const replaceChild = (replacement) =>
      Object.assign(structuredClone(value), { [key]: replacement });
    for (const [label, badValue] of Object.entries(BAD_VALUES)) {
      yield [`${label} in ${path}${key}`, replaceChild(badValue)];
    }
    if (child === null || typeof child !== 'object') continue;
    for (const [description, badChild] of generateCorruptions(child, `${path}${key}.`)) {
      yield [description, replaceChild(badChild)];
    }
  }
}
