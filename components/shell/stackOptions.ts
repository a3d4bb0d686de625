import type { NativeStackNavigationOptions } from 'expo-router';
import { colors } from '@/constants/theme';

/** Each screen draws its own header. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
};
