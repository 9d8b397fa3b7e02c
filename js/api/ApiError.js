/** A failed request. `code` is the server's error code, or `network` when no response arrived. */
export class ApiError extends Error {
  constructor({code, message, status, fields, retryAfterSeconds}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Converts an axios error. The result holds no request data, so logging it reveals no token. */
export function convertToApiError({response, message}) {
  if (!response) {
    return new ApiError({code: 'network', message});
  }
  return new ApiError({
    code: response.data?.code ?? 'unknown',
    message: response.data?.message ?? message,
    status: response.status,
    fields: response.data?.fields,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

/** Returns whether the same request may succeed later. */
export function isTransientError(error) {
  return error.code === 'network' || error.status === 429 || error.status >= 500;
}
