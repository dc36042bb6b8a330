import { RequestError } from '../errors.js';

export class MediaUnavailableError extends RequestError {
  constructor() {
    super(503, 'media_unavailable', 'The video server is not answering. Try again in a moment.');
  }
}
