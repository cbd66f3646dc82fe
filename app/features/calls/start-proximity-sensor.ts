import { DeviceEventEmitter, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { combineUnsubscribes } from '../../providers/combine-unsubscribes';
import type { Unsubscribe } from '../../providers/lane';

/** iOS turns the screen off by itself. Android only reports the sensor's state. */
function startAndroidScreenControl(): Unsubscribe {
  const subscription = DeviceEventEmitter.addListener(
    'Proximity',
    ({ isNear }: { isNear: boolean }) =>
      isNear ? InCallManager.turnScreenOff() : InCallManager.turnScreenOn(),
  );
  return () => {
    subscription.remove();
    InCallManager.turnScreenOn();
  };
}

/**
 * Turns the screen off while the phone is at the ear. `InCallManager.start` would do so too, but it
 * also takes the audio session, which belongs to the calling provider.
 */
export function startProximitySensor(): Unsubscribe {
  const cleanups = Platform.OS === 'android' ? [startAndroidScreenControl()] : [];
  InCallManager.startProximitySensor();
  return combineUnsubscribes([() => InCallManager.stopProximitySensor(), ...cleanups]);
}
