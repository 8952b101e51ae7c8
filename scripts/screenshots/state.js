/** A state is reached by running `steps`, which may be nested arrays, after the state before it. */
export function defineState(name, ...steps) {
  async function reach(app) {
    for (const step of steps.flat(Infinity)) await step(app);
  }
  return { name, reach };
}

/** A main state is also captured on the other devices and in the other languages. */
export function defineMainState(name, ...steps) {
  return { ...defineState(name, ...steps), isMain: true };
}
