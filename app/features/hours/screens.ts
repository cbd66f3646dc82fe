import type { ScreenDefinition } from '../../navigation/routes';
import { AfterHoursRepliesScreen } from './after-hours-replies-screen';
import { BusinessHoursScreen } from './business-hours-screen';
import { GreetingsScreen } from './greetings-screen';
import { HolidaysScreen } from './holidays-screen';
import { MissedCallTextScreen } from './missed-call-text-screen';
import { WeeklyHoursScreen } from './weekly-hours-screen';

declare module '../../navigation/routes' {
  interface RootRoutes {
    WeeklyHours: undefined;
    Holidays: undefined;
    AfterHoursReplies: undefined;
    MissedCallText: { isInitiallyEnabled: boolean } | undefined;
    Greetings: undefined;
  }
}

export const hoursScreens: ScreenDefinition[] = [
  { name: 'BusinessHours', component: BusinessHoursScreen, options: { title: 'Business hours' } },
  { name: 'WeeklyHours', component: WeeklyHoursScreen, options: { title: 'Weekly hours' } },
  { name: 'Holidays', component: HolidaysScreen, options: { title: 'Holidays' } },
  {
    name: 'AfterHoursReplies',
    component: AfterHoursRepliesScreen,
    options: { title: 'After-hours replies' },
  },
  {
    name: 'MissedCallText',
    component: MissedCallTextScreen,
    options: { title: 'Missed-call text' },
  },
  { name: 'Greetings', component: GreetingsScreen, options: { title: 'Calls and voicemail' } },
];
