import type { ConversationTarget } from '../../navigation/routes';
import type { FC } from 'react';

export const ConversationPane: FC<{ target: ConversationTarget }> = () => null;
