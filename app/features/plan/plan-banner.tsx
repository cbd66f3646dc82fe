import type { FC } from 'react';

export const PlanBanner: FC = () => null;
