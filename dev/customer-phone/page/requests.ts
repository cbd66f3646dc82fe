import { useEffect, useState } from 'react';
import type { EncodedFile } from '../page-models';

const POLL_INTERVAL_MS = 700;

/** Throws an Error with the server's message if the request is refused. */
export async function postJson(path: string, body: object): Promise<void> {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(((await response.json()) as { message: string }).message);
}

export function usePolledList<Entry>(path: string): Entry[] {
  const [entries, setEntries] = useState<Entry[]>([]);
  useEffect(() => {
    const controller = new AbortController();
    async function fetchEntries(): Promise<void> {
      try {
        const response = await fetch(path, { signal: controller.signal });
        if (response.ok) setEntries((await response.json()) as Entry[]);
      } catch {
        // The server is restarting or `path` changed. The next poll tries again.
      }
    }
    void fetchEntries();
    const timer = setInterval(() => void fetchEntries(), POLL_INTERVAL_MS);
    return () => {
      controller.abort();
      clearInterval(timer);
    };
  }, [path]);
  return entries;
}

export function encodeFile(file: File): Promise<EncodedFile> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve({ name: file.name, content_base64: (reader.result as string).split(',')[1] ?? '' });
    reader.onerror = () => reject(new Error(`Cannot read ${file.name}.`));
    reader.readAsDataURL(file);
  });
}
