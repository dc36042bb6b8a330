import pino from 'pino';

const EMAIL_OR_PHONE_PATTERN = /[^\s<>@"]{1,64}@[\w.-]{1,255}|\+\d{8,15}/g;

// Driver errors carry row values and recipients in extra properties, so only these are logged.
function serializeError(error) {
  return {
    code: error.code,
    stack: String(error.stack ?? error).replace(EMAIL_OR_PHONE_PATTERN, '[redacted]'),
  };
}

/** Log errors as `logger.error({ error }, message)`, so that they pass through the serializer. */
export function createLogger(settings, destination) {
  return pino({ level: settings.LOG_LEVEL, serializers: { error: serializeError } }, destination);
}
