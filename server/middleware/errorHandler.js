import { NotFoundError, RequestError, ValidationError } from '../errors.js';

const POSTGRES_DATA_EXCEPTION_PATTERN = /^22[0-9A-Z]{3}$/;
const UNAVAILABLE_CODES = [
  '57P01',
  '57P02',
  '57P03',
  '53300',
  'ECONNREFUSED',
  'ECONNRESET',
  'ETIMEDOUT',
];
const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];

function convertZodError({ issues }) {
  const fields = {};
  for (const issue of issues.slice(0, 50)) {
    if (issue.path.length > 0) fields[issue.path.join('.')] ??= issue.message;
  }
  return new RequestError(400, 'invalid_input', issues[0].message, fields);
}

/** Maps any thrown value to the RequestError that the client receives, logging unexpected ones. */
export function convertToRequestError(error, logger) {
  if (error instanceof RequestError) return error;
  if (error.name === 'ZodError') return convertZodError(error);
  if (error.status === 413) return new RequestError(413, 'too_large', 'This request is too large.');
  if (error.status === 404) return new NotFoundError();
  if (error.status >= 400 && error.status < 500) {
    return new RequestError(error.status, 'invalid_request', 'This request could not be read.');
  }
  if (POSTGRES_DATA_EXCEPTION_PATTERN.test(error.code)) {
    logger.warn({ error }, 'PostgreSQL rejected an input value');
    return new ValidationError('One of the values is not valid.');
  }

  logger.error({ error }, 'request failed');
  if (STORAGE_FULL_CODES.includes(error.code)) {
    return new RequestError(507, 'storage_full', 'The server is out of space. Tell the office.');
  }
  if (UNAVAILABLE_CODES.includes(error.code)) {
    return new RequestError(503, 'unavailable', 'The server is busy. Try again in a moment.');
  }
  return new RequestError(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function rejectUnknownRoute() {
  throw new NotFoundError('There is nothing at this address.');
}

export function createErrorHandler(logger) {
  return (error, request, response, _next) => {
    const requestError = convertToRequestError(error, logger);
    if (response.headersSent) response.destroy();
    else response.status(requestError.status).type('json').json(requestError);
  };
}
