import type { ReactNode } from 'react';

const ICONS = {
  check: { path: 'M4 12.5l4 4 8-9', color: 'var(--success)' },
  cross: { path: 'M5.5 7.5l9 9m0-9l-9 9', color: 'var(--danger)' },
};

interface IconListProps {
  icon: keyof typeof ICONS;
  lines: string[];
}

export function IconList({ icon, lines }: IconListProps): ReactNode {
  const { path, color } = ICONS[icon];
  return (
    <ul className="icon-list">
      {lines.map((line) => (
        <li key={line}>
          <svg viewBox="0 0 20 24" fill="none" stroke={color} strokeWidth="2" aria-hidden>
            <path d={path} strokeLinecap="round" strokeLinejoin="round" />
          </svg>
          <span>{line}</span>
        </li>
      ))}
    </ul>
  );
}
