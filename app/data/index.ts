export { api } from './api/api';
export { OFFLINE_ERROR, toApiError } from './api/api-error';
export { createDataRuntime } from './create-data-runtime';
export { DataProvider, useApiUrl, useCatchUp, useLane, useProviders } from './data-provider';
export { useDraft, useDraftChannel, useDraftPreview, type DraftEditor } from './drafts/draft-hooks';
export { hasDraftContent, type Draft, type DraftChannel } from './drafts/drafts-slice';
export { useGetFileLink, useImageSource, useUploadFile } from './files/file-hooks';
export type { PickedFile } from './files/local-files';
export { useIsInOutbox, useOutbox, useOutboxItems, useUnsentCount } from './outbox/outbox-hooks';
export type { OutgoingMessage } from './outbox/outbox-slice';
export { createDevicePlatform } from './platform/create-device-platform';
export { DOWNLOAD_DIRECTORY_NAME, type DataPlatform } from './platform/platform';
export type { ConversationUpdate } from './replica/pending-updates-slice';
export {
  useCachedCalls,
  useCachedContacts,
  useContact,
  useContactByAddress,
  useConversation,
  useConversationCount,
  useHasMissedCall,
  useItem,
  useLastReplierId,
  useUnreadCount,
  useUpdateConversation,
} from './replica/replica-hooks';
export { useConversationList, type ConversationList } from './replica/use-conversation-list';
export { useInboxSearch } from './replica/use-inbox-search';
export { useTimeline, type Timeline } from './replica/use-timeline';
export {
  useVisibleConversation,
  useVisibleConversationId,
} from './replica/use-visible-conversation';
export {
  useAccount,
  useBusiness,
  useCurrentMember,
  useIsForeground,
  useIsOnline,
  useIsOwner,
  useIsReadOnly,
  useSession,
  useStoredValue,
} from './session/session-hooks';
export { useDebouncedValue } from './use-debounced-value';
