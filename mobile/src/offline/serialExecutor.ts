type SerialExecutor = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** The returned function starts each `operation` once the previous one has resolved or rejected. */
export function createSerialExecutor(): SerialExecutor {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  };
}
