import { format } from 'node:util';

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
});
