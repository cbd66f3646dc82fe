import type { Item } from '@inbox/core/models/item';
import type { FC } from 'react';

export const VoicemailCard: FC<{ item: Item; onText: () => void }> = () => null;
