import type { ReactNode } from 'react';
import { Banner } from '../../../ui';

export function ForgedSenderWarning(): ReactNode {
  return (
    <Banner
      tone="warning"
      title="This sender may be forged"
      message="We couldn’t confirm who sent it. Be careful with links, files and requests for money."
    />
  );
}
