import { format } from 'node:util';

// A warning or error on the console fails the test that logged it.
const loggedMessages = [];

beforeEach(() => {
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => loggedMessages.push(format(...parts)));
  }
});

afterEach(() => {
  const [firstMessage] = loggedMessages.splice(0);
  if (firstMessage) throw new Error(`Unexpected console output: ${firstMessage}`);
});
