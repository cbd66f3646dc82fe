import { createRingtoneUri } from './create-ringtone-uri';

export function startRinger(): () => void {
  const audio = new Audio(createRingtoneUri());
  audio.loop = true;
  // A browser refuses to play until the user has touched the page. The ring screen still shows.
  audio.play().catch(() => undefined);
  return () => audio.pause();
}
