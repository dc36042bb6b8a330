import { RateLimiterMemory } from 'rate-limiter-flexible';
import { RateLimitError } from '../errors.js';

/** Returns a function that throws once a key exceeds `count` calls per `seconds` on this node. */
export function createRateLimit({ count, seconds, message }) {
  const limiter = new RateLimiterMemory({ points: count, duration: seconds });
  return async (key) => {
    try {
      await limiter.consume(key);
    } catch {
      throw new RateLimitError(message);
    }
  };
}
