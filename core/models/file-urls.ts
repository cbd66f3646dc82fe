const FILE_PATH_PREFIX = '/v1/files/';

/** Returns the API path of a stored file, as in `url`, `recordingUrl` and `logoUrl`. */
export function getFileUrl(fileId: string): string {
  return FILE_PATH_PREFIX + fileId;
}

export function getFileId(fileUrl: string): string {
  return fileUrl.slice(FILE_PATH_PREFIX.length);
}
