/** A time today, in minutes before now, or on an earlier day by the business's wall clock. */
export type DemoTime = { minutesAgo: number } | { daysAgo: number; hour: number; minute: number };

export type DemoEvent = { time: DemoTime } & (
  | { type: 'customer_text' | 'voicemail' | 'teammate_note'; body: string }
  | { type: 'owner_text' | 'teammate_text' | 'scheduled_text'; body: string }
  | { type: 'customer_email' | 'owner_email'; subject: string; body: string }
  | { type: 'missed_call' | 'assign' | 'done' | 'snooze' | 'block' | 'start_job' }
);

export interface DemoCustomer {
  name?: string;
  phone?: string;
  email?: string;
  events: DemoEvent[];
}

function getPastDayTime(daysAgo: number, hour: number, minute: number): DemoTime {
  return { daysAgo, hour, minute };
}

export const DEMO_CUSTOMERS: DemoCustomer[] = [
  {
    name: 'Priya Natarajan',
    phone: '+14155550141',
    events: [
      {
        time: getPastDayTime(6, 9, 12),
        type: 'customer_text',
        body: 'Hi, our kitchen sink is draining really slowly. Could someone look at it this week?',
      },
      {
        time: getPastDayTime(6, 9, 20),
        type: 'owner_text',
        body: 'Sure. Does tomorrow between 10 and 12 work?',
      },
      { time: getPastDayTime(6, 9, 24), type: 'customer_text', body: 'Perfect, see you then.' },
      {
        time: getPastDayTime(5, 11, 40),
        type: 'owner_text',
        body: 'Thanks for having us out. If anything drips, just text this number.',
      },
    ],
  },
  {
    phone: '+12125550188',
    events: [
      {
        time: getPastDayTime(5, 10, 2),
        type: 'customer_text',
        body: 'Your business is pre-approved for a loan! Reply YES today.',
      },
      { time: getPastDayTime(5, 10, 30), type: 'block' },
    ],
  },
  {
    name: 'Bayview Pipe Supply',
    email: 'orders@supply.example.com',
    events: [
      {
        time: getPastDayTime(4, 10, 5),
        type: 'customer_email',
        subject: 'Order 20417 is ready',
        body: 'Your 50 gallon water heater and fittings are at the counter. We close at 5.',
      },
      { time: getPastDayTime(4, 10, 45), type: 'done' },
    ],
  },
  {
    name: 'Walter Kim',
    phone: '+14155550152',
    events: [
      {
        time: getPastDayTime(3, 11, 15),
        type: 'customer_text',
        body: 'We’re away until next week. Check back then about the bathroom remodel?',
      },
      { time: getPastDayTime(3, 11, 30), type: 'snooze' },
    ],
  },
  {
    name: 'Marcus Bell',
    phone: '+14155550167',
    events: [
      { time: getPastDayTime(2, 10, 48), type: 'missed_call' },
      {
        time: getPastDayTime(2, 10, 51),
        type: 'customer_text',
        body: 'I manage the building on Alder Street. The toilet in unit 4 keeps running.',
      },
      { time: getPastDayTime(2, 10, 58), type: 'assign' },
      {
        time: getPastDayTime(2, 11, 2),
        type: 'teammate_note',
        body: 'The key is in the lockbox by the side gate.',
      },
      {
        time: getPastDayTime(2, 11, 4),
        type: 'teammate_text',
        body: "This is Sam. I can be there at 3 and I'll bring a new fill valve.",
      },
    ],
  },
  {
    email: 'marcus@property.example.com',
    events: [
      {
        time: getPastDayTime(1, 14, 20),
        type: 'customer_email',
        subject: 'Invoice for unit 4',
        body: 'Hi,\n\nCould you send the invoice to this address? Our office pays on Fridays.\n\nMarcus Bell\n(415) 555-0167',
      },
    ],
  },
  {
    name: 'Elena Duarte',
    phone: '+14155550175',
    events: [
      {
        time: getPastDayTime(1, 21, 36),
        type: 'customer_text',
        body: 'There’s water coming through the ceiling under our shower',
      },
      {
        time: getPastDayTime(1, 21, 38),
        type: 'customer_text',
        body: 'URGENT - I’ve shut off the main for now',
      },
    ],
  },
  {
    name: 'Dana Whitfield',
    phone: '+14155550134',
    email: 'dana@example.org',
    events: [
      {
        time: getPastDayTime(1, 9, 5),
        type: 'voicemail',
        body: 'Hello, our water heater stopped working last night. Could you call me back when you get a chance?',
      },
      {
        time: getPastDayTime(1, 11, 30),
        type: 'customer_email',
        subject: 'Water heater quote',
        body: 'Thanks for coming by. What would a new 50 gallon heater cost, installed?\n\nDana',
      },
      {
        time: getPastDayTime(1, 11, 52),
        type: 'owner_email',
        subject: 'Re: Water heater quote',
        body: 'Hi Dana,\n\n$1,650 installed, including hauling the old one away.',
      },
      {
        time: { minutesAgo: 95 },
        type: 'customer_text',
        body: 'Let’s go ahead. Can you do it tomorrow?',
      },
      {
        time: { minutesAgo: 91 },
        type: 'owner_text',
        body: "Yes, we'll be there at 9. It takes about three hours.",
      },
      {
        time: { minutesAgo: 90 },
        type: 'scheduled_text',
        body: 'How is the new heater doing? Text me if you want the temperature changed.',
      },
    ],
  },
  {
    phone: '+15105550119',
    events: [
      { time: { minutesAgo: 60 }, type: 'start_job' },
      {
        time: { minutesAgo: 38 },
        type: 'voicemail',
        body: 'Hello, a pipe under our kitchen sink is leaking and I would like to get it fixed this week. Thank you.',
      },
    ],
  },
  {
    name: 'Tom Alvarez',
    phone: '+14155550158',
    events: [
      {
        time: { minutesAgo: 6 },
        type: 'customer_text',
        body: 'Are you open Saturday? The garbage disposal just hums.',
      },
    ],
  },
];
