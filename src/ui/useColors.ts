import { useColorScheme } from 'react-native';
import { COLORS, type Colors } from './tokens';

/** The current theme's colours, for props that take no class name. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
}
