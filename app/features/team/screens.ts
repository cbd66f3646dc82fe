import type { ScreenDefinition } from '../../navigation/routes';
import { TeamScreen } from './team-screen';

export const teamScreens: ScreenDefinition[] = [
  { name: 'Team', component: TeamScreen, options: { title: 'Team' } },
];
