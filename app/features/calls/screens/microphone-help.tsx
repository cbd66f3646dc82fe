import type { ReactNode } from 'react';
import { Banner, Button, openSystemSettings, Sheet, Text } from '../../../ui';

const TITLE = 'Calls need the microphone';
const EXPLANATION =
  'Customers can’t hear you without it. Allow the microphone for this app in your phone’s settings.';
const OPEN_SETTINGS = { label: 'Open settings', onPress: openSystemSettings };

export function MicrophoneSheet(props: { isVisible: boolean; onClose: () => void }): ReactNode {
  return (
    <Sheet title={TITLE} {...props}>
      <Text>{EXPLANATION}</Text>
      <Button {...OPEN_SETTINGS} />
    </Sheet>
  );
}

export function MicrophoneBanner(): ReactNode {
  return (
    <>
      <Banner tone="danger" icon="mic-off-outline" title={TITLE} message="Allow it to answer." />
      <Button variant="secondary" {...OPEN_SETTINGS} />
    </>
  );
}
