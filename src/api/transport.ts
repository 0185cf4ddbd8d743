import axios, {type AxiosRequestConfig} from 'axios';
import {serverUrl} from '../device/serverUrl';
import {ApiError} from './errors';

const TIMEOUT_MS = 20_000;

/** One request with no session handling. Every failure is an `ApiError`. */
export async function send<Reply>(
  request: AxiosRequestConfig,
  accessToken?: string,
): Promise<Reply> {
  const response = await axios
    .request({
      baseURL: serverUrl(),
      timeout: TIMEOUT_MS,
      validateStatus: null,
      ...request,
      headers: {...request.headers, ...(accessToken && {Authorization: `Bearer ${accessToken}`})},
    })
    .catch(() => {
      // The original error holds the request, with its token and body, so it goes no further.
      throw new ApiError(0);
    });
  // A Wi-Fi sign-in page answers 200 with HTML in place of the server.
  const isForeign = /html/.test(String(response.headers['content-type']));
  if (isForeign || response.status >= 300) {
    throw new ApiError(isForeign && response.status < 500 ? 0 : response.status, response.data);
  }
  return response.data;
}
