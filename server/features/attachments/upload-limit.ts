import { ApiError } from '../../platform/http/api-error';

// Each device sends one file at a time.
const MAX_UPLOADS_PER_WORKSPACE = 20;

type LimitUploads = <Result>(workspaceId: string, upload: () => Promise<Result>) => Promise<Result>;

/** The returned function throws a 429 ApiError if too many of the workspace's uploads are running. */
export function createUploadLimit(): LimitUploads {
  const uploadingWorkspaceIds: string[] = [];

  return async (workspaceId, upload) => {
    const uploadCount = uploadingWorkspaceIds.filter((id) => id === workspaceId).length;
    if (uploadCount >= MAX_UPLOADS_PER_WORKSPACE) {
      const message = `You can send up to ${MAX_UPLOADS_PER_WORKSPACE} files at once. Try again in a moment.`;
      throw new ApiError(429, { code: 'too_many_uploads', message });
    }
    uploadingWorkspaceIds.push(workspaceId);
    try {
      return await upload();
    } finally {
      uploadingWorkspaceIds.splice(uploadingWorkspaceIds.indexOf(workspaceId), 1);
    }
  };
}
