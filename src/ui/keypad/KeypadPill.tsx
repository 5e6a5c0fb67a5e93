import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, type View } from 'react-native';
import { formatEntry, formatQuantity } from '../../format/quantity';
import type { NumberInputProps } from '../numberInput';
import { ValuePill } from '../ValuePill';
import { applyKey, clampEntry, isEntryInRange, type KeypadKey } from './entry';
import { SetKeypadAnchorContext, useKeypad } from './KeypadContext';

interface KeypadPillProps extends NumberInputProps {
  isEdited?: boolean;
  /** If set, it receives a final entry outside `range`, which is then neither clamped nor committed. */
  onOutOfRange?: (value: number) => void;
  /** Drawn instead of the formatted `value` while nothing is typed. */
  children?: ReactNode;
}

/** A value that opens the keypad. The first digit replaces the value, which is clamped only when the keypad closes. */
export function KeypadPill(props: KeypadPillProps) {
  const { label, value, unit, range, valueText, isEdited, children } = props;
  const { openKeypad, closeKeypad } = useKeypad();
  const setAnchor = use(SetKeypadAnchorContext);
  const pillRef = useRef<View>(null);
  const [isEditing, setIsEditing] = useState(false);
  /** null until the first key. */
  const [entry, setEntry] = useState<string | null>(null);

  // A session outlives the render that opened it, and must call the current callbacks.
  const latestProps = useRef(props);
  const isSessionOpen = useRef(false);
  useEffect(() => {
    latestProps.current = props;
  });
  useEffect(
    () => () => {
      if (isSessionOpen.current) closeKeypad();
    },
    [closeKeypad],
  );

  function startEditing() {
    const typed: { entry: string | null } = { entry: null };

    function typeKey(key: KeypadKey) {
      const nextEntry = applyKey(typed.entry ?? '', key, range);
      typed.entry = nextEntry;
      setEntry(nextEntry);
      AccessibilityInfo.announceForAccessibility(nextEntry === '' ? 'Empty' : formatEntry(nextEntry, unit));
      if (isEntryInRange(nextEntry, range)) latestProps.current.onChange?.(Number(nextEntry));
    }

    function finishEditing() {
      isSessionOpen.current = false;
      setIsEditing(false);
      setEntry(null);
      setAnchor(null);
      const { onCommit, onCancel, onOutOfRange } = latestProps.current;
      if (!typed.entry) onCancel?.();
      else if (onOutOfRange && !isEntryInRange(typed.entry, range)) onOutOfRange(Number(typed.entry));
      else onCommit(clampEntry(typed.entry, range));
    }

    openKeypad({ label, unit, range, onKey: typeKey, onClose: finishEditing });
    isSessionOpen.current = true;
    setIsEditing(true);
    setAnchor(pillRef.current);
    latestProps.current.onEditStart?.();
  }

  return (
    <ValuePill
      ref={pillRef}
      label={label}
      text={entry === null ? (valueText ?? formatQuantity(value, unit)) : formatEntry(entry || '–', unit)}
      accessibilityHint="Opens the keypad"
      isActive={isEditing}
      isEdited={isEdited}
      onPress={startEditing}
    >
      {entry === null ? children : undefined}
    </ValuePill>
  );
}
