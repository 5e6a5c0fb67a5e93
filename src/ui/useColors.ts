import { createContext, use } from 'react';
import { COLORS, type Colors, type ThemeName } from './tokens';

/** `App` provides the system's theme, so that no component needs an appearance listener of its own. */
export const ThemeContext = createContext<ThemeName>('light');

/** The current theme's colours, for props that take no class name. */
export function useColors(): Colors {
  return COLORS[use(ThemeContext)];
}
