const { format } = require('node:util');

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleMessages.push(`console.${method}: ${format(...values)}`);
    });
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
