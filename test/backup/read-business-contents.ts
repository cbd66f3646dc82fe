import assert from 'node:assert/strict';
import { getFileUrl } from '@inbox/core/models/file-urls';
import type { Item } from '@inbox/core/models/item';
import type { ApiClient } from '@inbox/dev/client/api-client';
import { computeSha256 } from '@inbox/server/platform/secrets';
import { listAllItems } from '../support/list-all-items';

function listFileUrls({ attachments, recordingUrl, email }: Item) {
  const fileIds = [
    email?.rawFileId,
    ...attachments.flatMap(({ id, image }) => [id, image?.thumbnailId]),
  ];
  return [recordingUrl, ...fileIds.map((id) => id && getFileUrl(id))];
}

async function fetchFileHash(api: ApiClient, url: string) {
  const response = await api.fetchPath(url);
  assert.equal(response.status, 200, `GET ${url} returned ${response.status}`);
  return { url, sha256: computeSha256(Buffer.from(await response.arrayBuffer())).toString('hex') };
}

/** Returns what the owner can read through the API, with a hash of each file's content. */
export async function readBusinessContents(api: ApiClient) {
  const snapshot = await api.getChanges();
  const items = await listAllItems(api);
  const fileUrls = [snapshot.business!.signature.logoUrl, ...items.flatMap(listFileUrls)];
  return {
    business: snapshot.business,
    conversations: snapshot.conversations,
    snoozed: await api.listConversations({ filter: 'snoozed' }),
    blocked: await api.listBlockedContacts(),
    searchResult: await api.listConversations({ q: 'radiator' }),
    contacts: await api.listContacts(),
    addressSettings: await api.getAddressSettings(),
    notificationPrefs: await api.getNotificationPrefs(),
    subscription: await api.getSubscription(),
    items,
    files: await Promise.all(fileUrls.flatMap((url) => (url ? fetchFileHash(api, url) : []))),
  };
}
