import type { ReactElement } from 'react';
import type { FileLink } from '../page-models';

export function FileLinks({ files }: { files: FileLink[] }): ReactElement[] {
  return files.map(({ name, url, isImage }) => (
    <a key={url} className="file-link" href={url} download={name}>
      {isImage ? <img src={url} alt={name} /> : name}
    </a>
  ));
}
