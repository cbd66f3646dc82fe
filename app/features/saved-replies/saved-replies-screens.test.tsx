import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { renderComponent, renderScreen, startBackend } from '../../../test/app/render-app';
import { fillField, pressButton } from '../../../test/app/user-actions';
import type { FakeBackend } from '../../../test/stand-ins/fake-backend';
import { WORKSPACE_ID } from '../../../test/stand-ins/model-builders';
import { SavedReplyPicker } from './saved-reply-picker';

const savedReplies = [
  { title: 'Arriving', body: 'On my way.' },
  { title: 'Prices', body: 'A café visit is $85.' },
].map((reply, position) => ({ ...reply, id: randomUUID(), workspaceId: WORKSPACE_ID, position }));

let backend: FakeBackend;

beforeEach(async () => {
  backend = await startBackend({ business: { savedReplies } });
  backend.handle('putSavedReply', () => ({ savedReplies }));
});

const listTitles = () =>
  screen.getAllByText(/^(Arriving|Prices)$/).map((title) => title.props.children);

test('an edit is saved under the reply’s ID', async () => {
  await renderScreen(backend, 'SavedReplies');
  await pressButton(/^Prices/);
  await fillField('Reply', 'A visit is $95.');

  await pressButton('Save');

  await screen.findByText('New saved reply');
  expect(backend.listRequests('putSavedReply')).toEqual([
    { id: savedReplies[1].id, title: 'Prices', body: 'A visit is $95.' },
  ]);
});

test('invalid fields are named', async () => {
  await renderScreen(backend, 'SavedReply', {});
  await fillField('Title', 'a'.repeat(41));

  await pressButton('Save');

  expect(await screen.findByText('A title can be up to 40 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Write the reply.')).toBeOnTheScreen();
});

test('Undo puts a deleted reply back at its position', async () => {
  const { id, title, body } = savedReplies[0];
  backend.handle('deleteSavedReply', () =>
    backend.updateBusiness({ savedReplies: savedReplies.slice(1) }),
  );
  await renderScreen(backend, 'SavedReply', { savedReplyId: id });
  await pressButton('Delete saved reply');

  await pressButton('Undo');

  await waitFor(() =>
    expect(backend.listRequests('putSavedReply')).toEqual([{ id, title, body, position: 0 }]),
  );
});

describe('reordering without a gesture', () => {
  beforeEach(async () => {
    await renderScreen(backend, 'SavedReplies');
    await pressButton('Reorder');
  });

  test('moves a reply', async () => {
    backend.handle('moveSavedReply', () =>
      backend.updateBusiness({ savedReplies: savedReplies.toReversed() }),
    );

    await pressButton('Move Prices up');

    await waitFor(() =>
      expect(backend.listRequests('moveSavedReply')).toEqual([
        { id: savedReplies[1].id, position: 0 },
      ]),
    );
    expect(listTitles()).toEqual(['Prices', 'Arriving']);
  });

  test('reverts a move that fails', async () => {
    backend.setReachable(false);

    await pressButton('Move Prices up');

    await screen.findByText(/can’t connect/);
    expect(listTitles()).toEqual(['Arriving', 'Prices']);
  });
});

describe('the picker, without a connection,', () => {
  const onPick = jest.fn();

  beforeEach(async () => {
    await renderComponent(
      backend,
      <SavedReplyPicker isVisible onPick={onPick} onClose={jest.fn()} />,
    );
    backend.setReachable(false);
  });

  test('searches without regard to case or accents', async () => {
    await fillField('Search saved replies', 'CAFE');

    expect(listTitles()).toEqual(['Prices']);
  });

  test('reports the body of the picked reply', async () => {
    await pressButton(/^Prices/);

    expect(onPick).toHaveBeenCalledWith('A café visit is $85.');
  });
});
