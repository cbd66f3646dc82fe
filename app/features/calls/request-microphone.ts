import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

/** Checks before asking, because a call can be answered while the app cannot show a prompt. */
export async function requestMicrophone(): Promise<boolean> {
  const { granted } = await getRecordingPermissionsAsync();
  return granted || (await requestRecordingPermissionsAsync()).granted;
}
