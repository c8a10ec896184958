const ANSWERS = {
  invalid_request: [400, 'The request is malformed.'],
  invalid_email: [400, 'Give exactly one e-mail address.'],
  invalid_code: [400, 'The code is wrong, used or expired.'],
  invalid_photo: [400, 'The body must be a JPEG image.'],
  unauthorised: [401, 'Sign in to continue.'],
  account_deleted: [401, 'This account has been deleted.'],
  not_found: [404, 'There is nothing at this address.'],
  too_large: [413, 'The request is too large.'],
  unsupported_type: [415, 'This call does not take that Content-Type.'],
  too_many_requests: [429, 'Too many codes were requested. Try again later.'],
  too_many_attempts: [429, 'Too many wrong codes were entered. Try again later.'],
  server_error: [500, 'The server failed. Try again later.'],
  unavailable: [503, 'The service is unavailable. Try again later.'],
};

/** A failure that the caller is told about, as `{error: code, message}`. */
export class ApiError extends Error {
  constructor(code, { message = ANSWERS[code][1], cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = ANSWERS[code][0];
  }
}

/** What may be logged of an error. PostgreSQL and mail servers quote users' data in their messages. */
export const loggable = (error) => ({
  name: error.name,
  code: error.code,
  frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
});

function toApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    return new ApiError('too_large', { message: `This call takes up to ${request.routeOptions.bodyLimit} bytes.` });
  }
  if (error.statusCode === 415) return new ApiError('unsupported_type');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError('invalid_request', { message: error.message });
  }
  return new ApiError('server_error', { cause: error });
}

export function answerError(error, request, reply) {
  const { status, code, message, cause } = toApiError(error, request);
  if (cause) request.log.error({ failure: loggable(cause) }, code);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(status).send({ error: code, message });
}
