import type { ComponentPropsWithRef } from 'react';
import { View } from 'react-native';

/** A flat surface. The caller sets its padding, usually `p-4`. */
export function Card({ className = '', ...props }: ComponentPropsWithRef<typeof View>) {
  return <View {...props} className={`rounded-card bg-surface ${className}`} />;
}

export function Divider({ className = '' }: { className?: string }) {
  return <View className={`h-px bg-border ${className}`} />;
}
