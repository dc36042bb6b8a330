/** A refusal whose `message` is shown to the user. `fields` maps input names to messages. */
export class RequestError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  toJSON() {
    return { message: this.message, code: this.code, fields: this.fields };
  }
}

export class ValidationError extends RequestError {
  constructor(message, fieldName) {
    super(400, 'invalid_input', message, fieldName && { [fieldName]: message });
  }
}

export class UnauthorizedError extends RequestError {
  constructor(message = 'Sign in to continue.', code = 'signed_out') {
    super(401, code, message);
  }
}

export class ForbiddenError extends RequestError {
  constructor(message = 'You do not have permission to do this.', code = 'forbidden') {
    super(403, code, message);
  }
}

/** Also thrown for a record that the user may not see, so that its existence stays private. */
export class NotFoundError extends RequestError {
  constructor(message = 'This is no longer available.', code = 'not_found') {
    super(404, code, message);
  }
}

export class ConflictError extends RequestError {
  constructor(message, code = 'conflict') {
    super(409, code, message);
  }
}

export class RateLimitError extends RequestError {
  constructor(message = 'Too many requests. Wait a moment and try again.') {
    super(429, 'rate_limited', message);
  }
}

/** A failure that the operator can fix. It is printed as one sentence, without a stack trace. */
export class StartupError extends Error {}
