import * as v from 'valibot';
import { PointCodeSchema, SlugSchema } from './schemas.js';

const PAYLOAD_PATTERN = /^guide:([^:]+):(\d{1,4})$/;

export function formatQrPayload(slug, code) {
  return `guide:${slug}:${code}`;
}

/** Returns { slug, code }, or null when payload is not a guide code. */
export function parseQrPayload(payload) {
  const [, slug, digits] = PAYLOAD_PATTERN.exec(payload.trim()) ?? [];
  const code = Number(digits);
  return v.is(SlugSchema, slug) && v.is(PointCodeSchema, code) ? { slug, code } : null;
}
