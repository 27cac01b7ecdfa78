import axios, { AxiosError } from 'axios';
import { ApiClient } from './ApiClient';
import { NetworkError } from './errors';

/** Answers each request with the next of responses, and returns the requests. */
function answerWith(...responses) {
  const requests = [];
  axios.defaults.adapter = async (config) => {
    const response = { ...responses[requests.push(config) - 1], config };
    if (response.status >= 400) {
      throw new AxiosError('refused', AxiosError.ERR_BAD_RESPONSE, config, {}, response);
    }
    return response;
  };
  return requests;
}

test('times a request out after 15 seconds', async () => {
  const requests = answerWith({ status: 200 });

  await new ApiClient('http://api.invalid').get('/sync');

  expect(requests[0].timeout).toBe(15_000);
});

test('renews an expired token and repeats the request', async () => {
  const requests = answerWith(
    { status: 401, data: { code: 'token_expired', message: 'expired' } },
    { status: 200, data: { token: 'renewed' } },
    { status: 200 },
  );

  await new ApiClient('http://api.invalid', { token: 'expired' }).get('/sync');

  expect(requests[2].headers.Authorization).toBe('Bearer renewed');
});

test('does not end the session for a 401 from a Wi-Fi login page', async () => {
  answerWith({ status: 401, data: '<html>Log in to use this network</html>' });
  const onRefused = jest.fn();

  const request = new ApiClient('http://api.invalid', { token: 'valid', onRefused }).get('/sync');

  await expect(request).rejects.toThrow(NetworkError);
  expect(onRefused).not.toHaveBeenCalled();
});
