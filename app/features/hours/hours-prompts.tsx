import type { FC } from 'react';

export const HoursPrompts: FC = () => null;
