import type {AppRoute, ReplyOf, RequestOf} from '#common/appRoutes';
import {fillPath} from '#common/screenPaths';
import {ApiError} from '../device/errors';
import {serverUrl} from '../device/serverUrl';

const TIMEOUT_MS = 20_000;

export const urlOf = (name: AppRoute, params?: Record<string, string>) =>
  fillPath(name.slice(name.indexOf('/')), params);

/** One request with no session handling. Every failure is an `ApiError`. */
export async function send<Name extends AppRoute>(
  name: Name,
  parts: RequestOf<Name>,
  accessToken?: string,
): Promise<ReplyOf<Name>> {
  const {params, query, body} = parts as {
    params?: Record<string, string>;
    query?: object;
    body?: object;
  };
  const request = {method: name.split(' ')[0], url: urlOf(name, params), params: query, data: body};
  // Loaded with the first request, since the saved balance needs none.
  const response = await import('axios')
    .then(({default: axios}) =>
      axios.request({
        baseURL: serverUrl(),
        timeout: TIMEOUT_MS,
        validateStatus: null,
        ...request,
        headers: accessToken ? {Authorization: `Bearer ${accessToken}`} : {},
      }),
    )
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
