import type { Item } from '@inbox/core/models/item';
import type { FC } from 'react';

export const CallLine: FC<{ item: Item }> = () => null;
