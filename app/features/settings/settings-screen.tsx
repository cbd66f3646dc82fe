import type { FC } from 'react';

export const SettingsScreen: FC = () => null;
