import { randomUUID } from 'node:crypto';
import { getFileUrl } from '@inbox/core/models/file-urls';
import type { Item } from '@inbox/core/models/item';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer, type AudioStatus } from 'expo-audio';
import { renderCalls } from '../../../test/app/render-calls';
import { openTab, pressButton } from '../../../test/app/user-actions';

async function renderVoicemail(fields: Partial<Item> = {}) {
  const voicemail: Partial<Item> = {
    kind: 'voicemail',
    status: 'missed',
    durationSec: 12,
    recordingUrl: getFileUrl(randomUUID()),
    transcriptStatus: 'pending',
  };
  const app = await renderCalls({ items: [{ ...voicemail, ...fields }] });
  await openTab('Inbox');
  await pressButton(/Maria Lopez/);
  await screen.findByRole('button', { name: 'Play voicemail' });
  return app;
}

async function startPlayback() {
  await pressButton('Play voicemail');
  await waitFor(() => expect(createAudioPlayer).toHaveBeenCalled());
  const player = jest.mocked(createAudioPlayer).mock.results[0]!.value;
  const emitStatus = (status: Partial<AudioStatus>) =>
    act(async () => player.addListener.mock.lastCall[1](status));
  await emitStatus({ isLoaded: true });
  return { player, emitStatus };
}

test.each([
  [{ transcriptStatus: 'pending' }, 'Transcribing voicemail…'],
  [{ transcriptStatus: 'done', transcript: 'Call me back' }, 'Call me back'],
  [{ transcriptStatus: 'done', transcript: '' }, 'No speech detected'],
  [{ transcriptStatus: 'failed' }, 'Transcript unavailable'],
] as const)('%j reads "%s"', async (fields, expectedText) => {
  await renderVoicemail(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('plays while the transcript is pending, and shows the position', async () => {
  await renderVoicemail();
  const { player, emitStatus } = await startPlayback();

  await emitStatus({ isLoaded: true, currentTime: 3.4 });

  expect(player.play).toHaveBeenCalled();
  expect(screen.getByText('0:03 / 0:12')).toBeOnTheScreen();
});

test('plays from the position chosen with the scrubber', async () => {
  await renderVoicemail();
  fireEvent(screen.getByLabelText('Playback position'), 'slidingComplete', 7);

  const { player } = await startPlayback();

  expect(player.seekTo).toHaveBeenCalledWith(7);
});

test('says so if the recording cannot be played', async () => {
  await renderVoicemail();
  const { emitStatus } = await startPlayback();

  await emitStatus({ error: 'Connection lost' });

  expect(screen.getByText(/couldn’t be played/)).toBeOnTheScreen();
});

test('an incoming call stops the playback', async () => {
  const { startRing } = await renderVoicemail();
  const { player } = await startPlayback();

  await startRing();

  await waitFor(() => expect(player.pause).toHaveBeenCalled());
});

test('a withheld caller cannot be called back', async () => {
  await renderVoicemail({ fromAddr: 'anonymous' });

  expect(screen.queryByRole('button', { name: 'Call back' })).not.toBeOnTheScreen();
});
