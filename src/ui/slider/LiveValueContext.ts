import { createContext } from 'react';

interface LiveValue {
  value: number;
  /** The formatted `value`. */
  text: string;
  hint?: string;
  isHintWarning?: boolean;
  marker: number | null;
}

/** What a drag changes in a `SliderField`. Only the parts that draw it read it, so no view around them re-renders. */
export const LiveValueContext = createContext<LiveValue>({ value: 0, text: '', marker: null });
