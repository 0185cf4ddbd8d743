interface Reply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the bytes of anything else. */
  body: any;
}

type Send = (method: string, path: string, body?: unknown) => Promise<Reply>;

// Taken now, since app tests replace the global to play network faults.
const directFetch = globalThis.fetch;

export function sender(baseUrl: string, token?: string): Send {
  return async (method, path, body) => {
    const response = await directFetch(baseUrl + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && {authorization: `Bearer ${token}`}),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = /json/.test(response.headers.get('content-type') ?? '');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(String(bytes)) : bytes,
    };
  };
}

/** `send` gives any reply. The verbs give the body of a success, and throw on anything else. */
export function client(send: Send) {
  const verb = (method: string) => async (path: string, body?: unknown) => {
    const reply = await send(method, path, body);
    if (reply.status >= 300) {
      throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
    }
    return reply.body;
  };
  return {send, get: verb('GET'), post: verb('POST'), put: verb('PUT'), delete: verb('DELETE')};
}
