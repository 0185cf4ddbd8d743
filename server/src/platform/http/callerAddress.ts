import type {Request} from 'express';
import ipaddr from 'ipaddr.js';

/** The address to throttle. One IPv6 household holds a whole /64, so that counts as one. */
export function callerAddress(req: Request): string {
  if (!req.ip || !ipaddr.isValid(req.ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(req.ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
