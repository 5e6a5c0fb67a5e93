import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { use, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePlanSelector, type PlanState } from '../../../storage';
import { Card } from '../../../ui/Card';
import { Icon, IconTile, type IconGlyph } from '../../../ui/Icon';
import { RevealViewContext } from '../../../ui/keypad/KeypadScrollView';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

interface InputGroupProps {
  title: string;
  glyph: IconGlyph;
  /** The group's values in one line, shown while it is collapsed. */
  getSummary: (state: PlanState) => string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export function InputGroup({ title, glyph, getSummary, isInitiallyOpen = false, children }: InputGroupProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const summary = usePlanSelector((state) => (isOpen ? null : getSummary(state)));
  const revealView = use(RevealViewContext);
  const cardRef = useRef<View>(null);
  const isRevealPending = useRef(false);

  function toggleGroup() {
    isRevealPending.current = !isOpen;
    setIsOpen(!isOpen);
  }

  // A group near the foot of the screen would otherwise open out of sight.
  function revealOpenedGroup() {
    if (isRevealPending.current && cardRef.current) revealView(cardRef.current);
    isRevealPending.current = false;
  }

  return (
    <Card ref={cardRef} onLayout={revealOpenedGroup}>
      <Touchable
        aria-label={title}
        accessibilityHint={summary ?? undefined}
        aria-expanded={isOpen}
        onPress={toggleGroup}
        className="min-h-[60px] flex-row items-center gap-3 px-4 py-2"
      >
        <IconTile glyph={glyph} />
        <View className="flex-1">
          <Text size="heading" weight="semibold">
            {title}
          </Text>
          {summary !== null && (
            <Text size="label" color="secondary">
              {summary}
            </Text>
          )}
        </View>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="secondary" />
      </Touchable>
      {isOpen && <View className="px-4 pb-2">{children}</View>}
    </Card>
  );
}
