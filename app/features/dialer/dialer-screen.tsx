import type { FC } from 'react';

export const DialerScreen: FC = () => null;
