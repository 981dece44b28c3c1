// Seeds the property tests, fails a test that logs a warning, and deletes temporary files.
import { format } from 'node:util';

import * as fc from 'fast-check';

import { deleteTemporaryDirectories } from './nodeFileStore';

fc.configureGlobal({ seed: 20270110, numRuns: 300 });

let loggedMessages;

beforeEach(() => {
  loggedMessages = [];
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => loggedMessages.push(format(...args)));
  }
});

afterEach(() => {
  if (loggedMessages.length > 0)
    throw new Error(`Unexpected console output:\n${loggedMessages.join('\n')}`);
});

afterAll(deleteTemporaryDirectories);
