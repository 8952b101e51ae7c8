/** Returns one function that calls each of `unsubscribeFunctions` in order. */
export function combineSubscriptions(unsubscribeFunctions) {
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
