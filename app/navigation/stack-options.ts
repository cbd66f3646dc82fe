import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const DEFAULT_STACK_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
};
