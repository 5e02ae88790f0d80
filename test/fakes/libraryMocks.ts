/** Takes the few fields of a library's result that the adapter reads. */
export function mockResult(libraryFunction: unknown, result: unknown) {
  (libraryFunction as jest.Mock).mockResolvedValue(result);
}

export function getLastArguments(libraryFunction: unknown) {
  return (libraryFunction as jest.Mock).mock.lastCall;
}
