let consoleSpies;

beforeEach(() => {
  consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
});

// A test that expects output spies on the method itself, and calls mockRestore when it ends.
afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map(([message]) => message));
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(messages).toEqual([]);
});
