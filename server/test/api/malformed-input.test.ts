import { expect, test } from 'vitest';
import { setUpApiHarness } from './api-harness.js';
import { operations } from './contract.js';
import { listMalformedInputs } from './malformed-values.js';

const api = setUpApiHarness();

const operationsWithInput = operations.filter(
  ({ parameters, bodySchema }) => bodySchema || parameters.some((parameter) => parameter.in !== 'header'),
);

test.each(operationsWithInput)('$operationId gives no 5xx for any malformed or extreme value', async (operation) => {
  const inputs = listMalformedInputs(operation, api.getEntry(operation));
  const failingInputs = [];

  for (const [description, input] of inputs) {
    const { status } = await api.runAndRollBack(() => api.sendRequest(operation, api.getCaller(operation), input));
    if (status >= 500) failingInputs.push(description);
  }

  expect(inputs.size).toBeGreaterThan(0);
  expect(failingInputs).toEqual([]);
});

test.each([
  ['truncated JSON', 'application/json', '{"name":'],
  ['JSON over 100 kB', 'application/json', JSON.stringify({ name: 'a'.repeat(110_000) })],
  ['an unknown character set', 'application/json; charset=euc-kr', '{}'],
])('a body of %s is a malformed request', async (_description, contentType, body) => {
  const response = await api.server.requestAs(api.scenario.requester).post('/sites').type(contentType).send(body);

  expect(response.body.code).toBe('malformedRequest');
});

test.each([
  ['that is truncated', '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc'],
  [
    'with a nested field',
    '--boundary\r\nContent-Disposition: form-data; name="name[4294967294]"\r\n\r\na\r\n--boundary--',
  ],
])('a multipart body %s is a malformed request', async (_description, body) => {
  const request = api.server.requestAs(api.scenario.supplier).post('/files');

  const response = await request.type('multipart/form-data; boundary=boundary').send(body);

  expect(response.body.code).toBe('malformedRequest');
});
