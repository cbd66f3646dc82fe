import type { ReactNode } from 'react';

export function Brand(): ReactNode {
  return (
    <span className="brand">
      <svg width="28" height="28" viewBox="0 0 28 28" aria-hidden>
        <rect width="28" height="28" rx="7" fill="var(--accent)" />
        <path
          d="M10 7h8a4 4 0 0 1 4 4v4a4 4 0 0 1-4 4h-4.5L9 22.5v-3.6A4 4 0 0 1 6 15v-4a4 4 0 0 1 4-4z"
          fill="var(--onAccent)"
        />
      </svg>
      Business Phone Inbox
    </span>
  );
}
