import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { RefreshControl, Share, StyleSheet } from 'react-native';
import { renderScreen, startBackend } from '../../../test/app/render-app';
import { fillField, pressButton, selectOption } from '../../../test/app/user-actions';
import { FakeApiError } from '../../../test/stand-ins/fake-backend';
import { buildMember, type ThreadOverrides } from '../../../test/stand-ins/model-builders';
import { draftChanged } from '../../data/drafts/drafts-slice';

const getPastTimestamp = (minuteCount: number) =>
  new Date(Date.now() - minuteCount * 60_000).toISOString();

const THREADS: ThreadOverrides[] = [
  {
    contact: { name: 'Dana' },
    conversation: { unreadCount: 1 },
    items: [{ body: 'The water heater leaks', occurredAt: getPastTimestamp(1) }],
  },
  {
    contact: { name: 'Omar', phones: ['+14155550124'] },
    conversation: { waitingSince: getPastTimestamp(150), isUrgent: true },
    items: [{ kind: 'voicemail', transcript: 'Burst pipe', occurredAt: getPastTimestamp(150) }],
  },
  {
    contact: { name: 'Priya', phones: [], emails: ['priya@example.com'] },
    items: [
      {
        kind: 'email',
        direction: 'out',
        status: 'failed',
        subject: 'Quote',
        occurredAt: getPastTimestamp(200),
      },
    ],
  },
];

const findRow = (name: RegExp) => screen.findByRole('button', { name });
// FlashList recycles its cells, so their order on screen is given by `top`, not by the tree.
const getCellOffset = (element: typeof screen.root): number =>
  StyleSheet.flatten(element.props.style)?.top ?? getCellOffset(element.parent!);
const listRowNames = () =>
  screen
    .queryAllByTestId('inbox-row')
    .sort((a, b) => getCellOffset(a) - getCellOffset(b))
    .map((row) => row.props.accessibilityLabel.replace('Unread, ', '').split(',')[0]);
const expectRowNames = (names: string[]) => waitFor(() => expect(listRowNames()).toEqual(names));

async function renderInbox(threads = THREADS) {
  const backend = await startBackend();
  const storedThreads = threads.map(backend.addThread);
  const { platform, runtime } = await renderScreen(backend, 'Tabs');
  await waitFor(() => expect(backend.hasSocket()).toBe(true));
  async function goOffline() {
    backend.setReachable(false);
    await screen.findByText('You’re offline');
  }
  return { backend, platform, runtime, storedThreads, goOffline };
}

describe('empty inbox', () => {
  it('copies the number', async () => {
    await renderInbox([]);

    await pressButton('Copy number');

    expect(setStringAsync).toHaveBeenCalledWith('(415) 555-0999');
  });

  it('offers a new message under the Texts filter', async () => {
    await renderInbox([]);
    await selectOption('Texts');

    await pressButton('Write a message');

    expect(await screen.findByLabelText('To')).toBeOnTheScreen();
  });

  it('shares the number and address', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderInbox([]);

    await pressButton('Share');

    expect(Share.share).toHaveBeenCalledWith({
      message: 'Call or text Acme Plumbing at (415) 555-0999, or email acme-plumbing@inbox.test',
    });
  });
});

describe('rows', () => {
  it.each([
    /^Unread, Dana, [^,]+, The water heater leaks, Text$/,
    /^Omar, [^,]+, Burst pipe, Urgent, Waiting 2 hr, Voicemail$/,
    /^Priya, [^,]+, Not sent: Quote.*, Email$/,
  ])('announces %s', async (label) => {
    await renderInbox();

    expect(await findRow(label)).toBeOnTheScreen();
  });

  it('names the teammate who replied last', async () => {
    const { backend } = await renderInbox([]);
    const teammate = buildMember({ id: 'sam', role: 'teammate', displayName: 'Sam Okafor' });
    backend.updateBusiness({ members: [buildMember(), teammate] });

    backend.addThread({
      items: [{ direction: 'out', body: 'On my way', handledByMemberId: teammate.id }],
    });

    expect(await findRow(/Sam: On my way/)).toBeOnTheScreen();
  });

  it('shows a draft in place of the snippet', async () => {
    const { runtime, storedThreads } = await renderInbox();
    const key = storedThreads[0]!.contact.id;

    act(
      () =>
        void runtime.store.dispatch(
          draftChanged({ key, channel: 'sms', changes: { body: 'I can\ncome' } }),
        ),
    );

    expect(await findRow(/Dana, .*Draft: I can come/)).toBeOnTheScreen();
  });

  it('moves a conversation to the top on an arrival', async () => {
    const { backend, storedThreads } = await renderInbox();

    backend.addThread({ contact: storedThreads[2]!.contact });

    await expectRowNames(['Priya', 'Dana', 'Omar']);
  });

  it('re-renders only the changed row on an arrival', async () => {
    const { backend, storedThreads } = await renderInbox();
    await expectRowNames(['Dana', 'Omar', 'Priya']);
    // A host element gets a new props object whenever the component that creates it renders.
    const getNameProps = (name: string) => screen.getByText(name).props;
    const previousProps = new Map(
      ['Dana', 'Omar', 'Priya'].map((name) => [name, getNameProps(name)]),
    );

    backend.addThread({ contact: storedThreads[1]!.contact, items: [{ body: 'Any news?' }] });
    await findRow(/Any news/);

    const renderedNames = [...previousProps.keys()].filter(
      (name) => getNameProps(name) !== previousProps.get(name),
    );
    expect(renderedNames).toEqual(['Omar']);
  });
});

describe('filters', () => {
  it.each([
    ['Needs reply · 1', 'Omar'],
    ['Unread', 'Dana'],
    ['Calls', 'Omar'],
    ['Texts', 'Dana'],
    ['Email', 'Priya'],
  ])('%s shows only %s', async (filterLabel, name) => {
    await renderInbox();

    await selectOption(filterLabel);

    await expectRowNames([name]);
  });

  it('a second press on Needs reply returns to All', async () => {
    await renderInbox();
    await selectOption('Needs reply · 1');

    await selectOption('Needs reply · 1');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });
});

describe('history beyond the cache', () => {
  const LONG_HISTORY: ThreadOverrides[] = Array.from({ length: 101 }, (_, index) => ({
    contact: { name: `Customer ${index}` },
    items: [{ body: index === 100 ? 'Sump pump' : 'Hello', occurredAt: getPastTimestamp(index) }],
  }));

  it('is searched on the server', async () => {
    await renderInbox(LONG_HISTORY);

    await fillField('Search inbox', 'sump');

    await expectRowNames(['Customer 100']);
  });

  it('shows the matching word of a search result in bold', async () => {
    await renderInbox(LONG_HISTORY);

    await fillField('Search inbox', 'SUM');

    expect(await screen.findByText('Sump')).toHaveStyle({ fontWeight: '700' });
  });

  it('offers to repeat a search that failed', async () => {
    const { backend } = await renderInbox(LONG_HISTORY);
    backend.handle('listConversations', () => {
      throw new FakeApiError(500, { code: 'internal', message: 'Something went wrong.' });
    });
    await fillField('Search inbox', 'sump');
    await screen.findByText('This didn’t load');

    await pressButton('Try again');

    await waitFor(() => expect(backend.listRequests('listConversations')).toHaveLength(2));
  });

  it('loads at the end of the list', async () => {
    await renderInbox(LONG_HISTORY);
    await findRow(/Customer 0,/);

    fireEvent.scroll(screen.getByTestId('inbox-list'), {
      nativeEvent: { contentOffset: { y: 6000 } },
    });

    expect(await findRow(/Customer 100,/)).toBeOnTheScreen();
  });
});

describe('connectivity', () => {
  it('pulls changes on pull to refresh', async () => {
    const { backend } = await renderInbox();
    const requestCount = backend.listRequests('getChanges').length;

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    await waitFor(() => expect(backend.listRequests('getChanges')).toHaveLength(requestCount + 1));
  });

  it('searches the cache while offline', async () => {
    const { goOffline } = await renderInbox();
    await goOffline();

    await fillField('Search inbox', '555-0124');

    await expectRowNames(['Omar']);
  });

  it('lists a queued first message to a new number', async () => {
    const { runtime, goOffline } = await renderInbox();
    await goOffline();

    act(
      () => void runtime.outbox.sendMessage({ kind: 'sms', to: '+14155550188', body: 'On my way' }),
    );

    expect(await findRow(/^\(415\) 555-0188, .*Queued: On my way/)).toBeOnTheScreen();
  });

  it('catches up on Retry', async () => {
    const { backend, goOffline } = await renderInbox([]);
    await goOffline();
    backend.addThread(THREADS[0]);
    backend.setReachable(true);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await expectRowNames(['Dana']);
    expect(screen.queryByText('You’re offline')).not.toBeOnTheScreen();
  });
});
