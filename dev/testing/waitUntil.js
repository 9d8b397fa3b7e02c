/** Resolves once `condition()` is true. It is checked now, and after each change that `subscribe` reports. */
export function waitUntil({subscribe}, condition) {
  return new Promise((resolve) => {
    const unsubscribe = subscribe(checkCondition);
    function checkCondition() {
      if (condition()) {
        unsubscribe();
        resolve();
      }
    }
    checkCondition();
  });
}
