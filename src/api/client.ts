import type {AxiosRequestConfig} from 'axios';
import {authorized} from './session';
import {send} from './transport';

function verbs(request: <Reply>(config: AxiosRequestConfig) => Promise<Reply>) {
  return {
    get: <Reply>(url: string, params?: object) => request<Reply>({method: 'get', url, params}),
    post: <Reply = void>(url: string, data?: object) => request<Reply>({method: 'post', url, data}),
    put: <Reply = void>(url: string, data?: object) => request<Reply>({method: 'put', url, data}),
    delete: <Reply = void>(url: string) => request<Reply>({method: 'delete', url}),
  };
}

/** Calls as the signed-in subscriber. */
export const api = verbs(config => authorized(token => send(config, token)));

/** Calls the routes that need no sign-in. */
export const publicApi = verbs(send);
