import axios from 'axios';
import { z } from 'zod';
import { CoachLimitError } from '../domain/coach';

/**
 * @typedef {import('./schema').paths['/coach/messages']['post']} SendMessageOperation
 * @typedef {SendMessageOperation['requestBody']['content']['application/json']} CoachRequest
 * @typedef {SendMessageOperation['responses'][200]['content']['application/json']} CoachReply
 *
 * @typedef {object} CoachClient
 * @property {boolean} isConfigured Whether the build has a relay address that it may use.
 * @property {(request: CoachRequest, signal: AbortSignal) => Promise<CoachReply>} sendMessage
 *   Rejects with CoachLimitError on 429. The caller enforces the timeout through signal.
 */

// A captive portal or a misconfigured proxy can answer 200 with any body.
const replySchema = z.object({
  reply: z.string().trim().min(1),
  suggestedSessionIds: z.array(z.string()),
});

function isAllowedUrl(baseUrl, isRelease) {
  return (isRelease ? /^https:\/\/[^/\s]/i : /^https?:\/\/[^/\s]/i).test(baseUrl);
}

function parseRetryAfter(header) {
  return /^\d{1,6}$/.test(header) ? Number(header) : null;
}

/** @returns {CoachClient} */
export function createCoachClient({ baseUrl = '', isRelease }) {
  const isConfigured = isAllowedUrl(baseUrl, isRelease);
  const relay = axios.create({ baseURL: baseUrl, withCredentials: false });

  return {
    isConfigured,

    async sendMessage(request, signal) {
      if (!isConfigured) {
        throw new Error('baseUrl must be an https: URL, or an http: URL when isRelease is false.');
      }
      try {
        const response = await relay.post('/coach/messages', request, { signal });
        return replySchema.parse(response.data);
      } catch (error) {
        if (error.response?.status !== 429) throw error;
        throw new CoachLimitError(parseRetryAfter(error.response.headers['retry-after']));
      }
    },
  };
}
