/** Returns a function that runs each operation after the previous one has settled. */
export const createSerialQueue = () => {
  let previousResult = Promise.resolve();
  return operation => {
    previousResult = previousResult.then(operation, operation);
    return previousResult;
  };
};
