import * as v from 'valibot';

const INVALID_API_URL =
  'EXPO_PUBLIC_API_URL must be the server’s origin, such as https://api.example.com.';

const apiUrlSchema = v.pipe(
  v.string(INVALID_API_URL),
  v.trim(),
  v.regex(/^https?:\/\/[^/\s]+\/?$/, INVALID_API_URL),
  v.transform((url) => url.replace(/\/$/, '')),
);

/** Validates the value of EXPO_PUBLIC_API_URL, which Expo inlines at build time. */
export function parseApiUrl(value: unknown): string {
  return v.parse(apiUrlSchema, value);
}
