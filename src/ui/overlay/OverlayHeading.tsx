import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Text, type TextProps } from '../Text';
import { TRANSITION_DURATION_MS } from '../tokens';
import { useOverlayLayer } from './OverlayContext';

/** The one title of a sheet or dialog. It takes screen reader focus whenever its overlay becomes the topmost. */
export function OverlayHeading(props: TextProps) {
  const { screenReader } = useServices();
  const { isTopmost } = useOverlayLayer();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!isTopmost) return;
    // An overlay starts its transition off screen or transparent, where a screen reader skips it.
    const timer = setTimeout(() => {
      if (viewRef.current) screenReader.moveFocus(viewRef.current);
    }, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isTopmost, screenReader]);

  return (
    <View ref={viewRef} accessible role="heading">
      <Text size="title" weight="bold" {...props} />
    </View>
  );
}
