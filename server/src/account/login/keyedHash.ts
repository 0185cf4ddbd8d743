import {createHmac} from 'node:crypto';
import type {Settings} from '../../platform/settings';

/** A hash that a copy of the database alone cannot be searched against. */
export function keyedHash(settings: Settings, purpose: string, text: string): string {
  return createHmac('sha256', settings.TOKEN_SECRET)
    .update(`${purpose}:${text}`)
    .digest('base64url');
}
