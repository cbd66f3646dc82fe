import type { Domain } from '@inbox/core/contract/addresses';
import type { ReactNode } from 'react';
import { Badge, MAX_BAR_FONT_SCALE, type Tone } from '../../ui';

const BADGES: Record<Domain['verification'], { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  verified: { label: 'Verified', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function VerificationBadge({ domain }: { domain: Domain }): ReactNode {
  return <Badge {...BADGES[domain.verification]} maxFontScale={MAX_BAR_FONT_SCALE} />;
}
