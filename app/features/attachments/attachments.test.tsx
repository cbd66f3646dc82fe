import { MEGABYTE } from '@inbox/core/limits';
import { screen, waitFor } from '@testing-library/react-native';
import { toast } from 'burnt';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type CameraPermissionResponse,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { openConversation } from '../../../test/app/open-conversation';
import { pressAlertButton, pressButton } from '../../../test/app/user-actions';
import { waitForRequest } from '../../../test/app/wait-for-request';
import {
  buildAttachment,
  buildPicture,
  OUTBOUND_TEXT,
} from '../../../test/stand-ins/item-builders';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SCHEDULED_TEXT = {
  ...OUTBOUND_TEXT,
  status: 'queued',
  sendAt: '2100-01-01T09:00:00.000Z',
} as const;

function mockCameraPermission({ granted }: { granted: boolean }) {
  jest
    .mocked(requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as CameraPermissionResponse);
}

function mockImageDecoder(size: { width: number; height: number }) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///converted', ...size }));
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { resize: context.resize, saveAsync };
}

/** Attaches a photo from the library, and returns the mock of its decoder. */
async function attachPhoto(fileName: string, mimeType: string, width: number) {
  const size = { width, height: width / 2 };
  const decoder = mockImageDecoder(size);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///original', fileName, mimeType, ...size }],
  });
  await pressButton('Attach');
  await pressButton('Photos');
  await screen.findByRole('button', { name: /^Remove/ });
  return decoder;
}

async function attachFiles(sizesByName: Record<string, number>) {
  const assets = Object.entries(sizesByName).map(([name, size]) => ({
    uri: `file:///${name}`,
    name,
    size,
    lastModified: 0,
  }));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await pressButton('Attach');
  await pressButton('Files');
}

test('sends a HEIC photo as a JPEG, with no words', async () => {
  const { backend } = await openConversation();
  const { saveAsync } = await attachPhoto('IMG_1.HEIC', 'image/heic', 1000);

  await pressButton('Send');

  const { attachmentIds } = await waitForRequest(backend, 'sendText');
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(backend.uploads.get(attachmentIds[0]!)).toMatchObject({ name: 'IMG_1.jpg' });
});

test('scales a large photo down', async () => {
  await openConversation();

  const { resize } = await attachPhoto('IMG_1.jpg', 'image/jpeg', 8000);

  expect(resize).toHaveBeenCalledWith({ width: 2048 });
});

test('leaves a small JPEG as it is', async () => {
  await openConversation();

  const { saveAsync } = await attachPhoto('IMG_1.jpg', 'image/jpeg', 1000);

  expect(saveAsync).not.toHaveBeenCalled();
});

test('attaches a photo from the camera', async () => {
  const size = { width: 1000, height: 500 };
  mockCameraPermission({ granted: true });
  mockImageDecoder(size);
  jest
    .mocked(launchCameraAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///camera', ...size }] });
  await openConversation();

  await pressButton('Attach');
  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Remove photo.jpg' })).toBeOnTheScreen();
});

test('does not request the camera permission for a library photo', async () => {
  await openConversation();

  await attachPhoto('IMG_1.jpg', 'image/jpeg', 1000);

  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('offers the system settings if the camera permission is denied', async () => {
  mockCameraPermission({ granted: false });
  await openConversation();

  await pressButton('Attach');
  await pressButton('Take a photo');
  await pressAlertButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('names a file that is too large, and attaches the others', async () => {
  await openConversation();

  await attachFiles({ 'tour.mov': 26 * MEGABYTE, 'quote.pdf': 2048 });

  expect(await screen.findByRole('alert')).toHaveTextContent(/“tour.mov” is over 25 MB/);
  expect(screen.getByRole('button', { name: 'Remove quote.pdf' })).toBeOnTheScreen();
});

test('removes an attachment from the draft', async () => {
  await openConversation();
  await attachFiles({ 'quote.pdf': 2048 });

  await pressButton('Remove quote.pdf');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

describe('Edit as draft', () => {
  test('keeps the files of a scheduled message', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockResolvedValue({ uri: 'file:///download' } as File);
    const { backend } = await openConversation({
      items: [{ body: 'Hi' }, { ...SCHEDULED_TEXT, attachments: [buildAttachment()] }],
    });

    await pressButton('Cancel message');
    await pressButton('Edit as draft');
    await pressButton('Send');

    const { attachmentIds } = await waitForRequest(backend, 'sendText');
    expect(attachmentIds.map((id) => backend.uploads.get(id)?.name)).toEqual(['quote.pdf']);
  });

  test('keeps the files of a message that was queued offline', async () => {
    const { backend } = await openConversation();
    backend.setReachable(false);
    await attachFiles({ 'quote.pdf': 2048 });
    await pressButton('Send');
    await screen.findByText(/^Queued/);

    await pressButton('Cancel message');
    await pressButton('Edit as draft');
    backend.setReachable(true);
    await pressButton('Send');

    const { attachmentIds } = await waitForRequest(backend, 'sendText');
    expect(attachmentIds.map((id) => backend.uploads.get(id)?.name)).toEqual(['quote.pdf']);
  });

  test('names a file that cannot be downloaded', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('Connection reset'));
    await openConversation({
      items: [{ body: 'Hi' }, { ...SCHEDULED_TEXT, attachments: [buildAttachment()] }],
    });

    await pressButton('Cancel message');
    await pressButton('Edit as draft');

    expect(await screen.findByRole('alert')).toHaveTextContent(/“quote.pdf” couldn’t be restored/);
  });
});

test('downloads a file by its signed link, and opens the share sheet', async () => {
  const attachment = buildAttachment();
  const downloadFileAsync = jest
    .spyOn(File, 'downloadFileAsync')
    .mockResolvedValue({ uri: 'file:///downloads/quote.pdf' } as File);
  const { backend } = await openConversation({ items: [{ attachments: [attachment] }] });

  await pressButton('Download quote.pdf, 2 KB');

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('file:///downloads/quote.pdf', expect.anything()),
  );
  expect(downloadFileAsync.mock.lastCall![0]).toBe(
    `${backend.apiUrl}${attachment.url}?signature=fake`,
  );
});

test('reports a download that fails', async () => {
  const { backend } = await openConversation({ items: [{ attachments: [buildAttachment()] }] });
  backend.setReachable(false);

  await pressButton(/^Download quote.pdf/);

  await waitFor(() =>
    expect(toast).toHaveBeenCalledWith(expect.objectContaining({ preset: 'error' })),
  );
});

test('pages through an item’s pictures full screen', async () => {
  const attachments = [buildPicture({ name: 'tap.jpg' }), buildPicture({ name: 'sink.jpg' })];
  await openConversation({ items: [{ attachments }] });

  await pressButton('View picture tap.jpg');
  await pressButton('Next picture');

  expect(screen.getByText('sink.jpg')).toBeOnTheScreen();
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});
