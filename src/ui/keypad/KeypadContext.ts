import { createContext, use } from 'react';
import type { View } from 'react-native';
import type { Unit } from '../../format/quantity';
import type { NumberRange } from '../numberInput';
import type { KeypadKey } from './entry';

export interface KeypadSession {
  label: string;
  unit: Unit;
  range: NumberRange;
  onKey: (key: KeypadKey) => void;
  onClose: () => void;
}

interface KeypadControls {
  /** Closes any open session first. */
  openKeypad: (session: KeypadSession) => void;
  closeKeypad: () => void;
}

export const KeypadControlsContext = createContext<KeypadControls | null>(null);

export function useKeypad(): KeypadControls {
  const controls = use(KeypadControlsContext);
  if (!controls) throw new Error('useKeypad requires a KeypadProvider');
  return controls;
}

export interface KeypadLayout {
  isOpen: boolean;
  /** From the top of the window. Both are 0 until the keypad has first been laid out. */
  top: number;
  height: number;
}

export const KeypadLayoutContext = createContext<KeypadLayout>({ isOpen: false, top: 0, height: 0 });

/** Tells the enclosing `KeypadScrollView` which view to keep above the keypad. */
export const SetKeypadAnchorContext = createContext<(anchor: View | null) => void>(() => {});
