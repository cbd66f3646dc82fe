import type { ScreenDefinition } from '../../navigation/routes';
import { PlanScreen } from './plan-screen';

export const planScreens: ScreenDefinition[] = [
  { name: 'Plan', component: PlanScreen, options: { title: 'Plan' } },
];
