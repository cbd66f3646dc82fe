import type { FC } from 'react';

export const OpenStatusPill: FC = () => null;
