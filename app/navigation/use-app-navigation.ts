import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParamList } from './routes';

/** `useNavigation`, typed with the routes of the signed-in stack. */
export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
