import type { Conversation } from '@inbox/core/models/conversation';
import type { FC } from 'react';

export const SamePersonBanner: FC<{ conversation: Conversation }> = () => null;
