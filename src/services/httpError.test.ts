import { AxiosError, AxiosHeaders } from 'axios';
import { convertHttpError } from './httpError';

test.each([
  [200, 15_000, 'offline'],
  [15_010, 15_000, 'timeout'],
  [60_000, 0, 'offline'],
])('a network error after %i ms, with a timeout of %i ms, has the code %s', (elapsedMs, timeout, expectedCode) => {
  const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK, { timeout, headers: new AxiosHeaders() });

  expect(convertHttpError(error, elapsedMs)).toMatchObject({ code: expectedCode });
});
