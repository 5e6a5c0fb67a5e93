import type { ComponentPropsWithRef } from 'react';
import { Pressable } from 'react-native';

/** A button that dims while pressed. The caller gives it a target of at least 44 pt. */
export function Touchable({ className = '', ...props }: ComponentPropsWithRef<typeof Pressable>) {
  return <Pressable role="button" {...props} className={`active:opacity-60 ${className}`} />;
}
