/** For a mutation that reports its own failure, when the caller needs only the outcome. */
export function checkFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}
