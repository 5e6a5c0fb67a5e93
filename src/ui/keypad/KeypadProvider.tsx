import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { hideToast } from '../toast';
import { Keypad } from './Keypad';
import { KeypadControlsContext, KeypadLayoutContext, type KeypadSession } from './KeypadContext';

/** Draws the keypad in the tree, above the tabs, so that the figures behind it stay live. */
export function KeypadProvider({ children }: { children: ReactNode }) {
  const [session, setSession] = useState<KeypadSession | null>(null);
  const [frame, setFrame] = useState({ top: 0, height: 0 });
  // Read by the controls, which then keep one identity and re-render no field.
  const sessionRef = useRef<KeypadSession | null>(null);

  function replaceSession(nextSession: KeypadSession | null) {
    const closedSession = sessionRef.current;
    sessionRef.current = nextSession;
    setSession(nextSession);
    closedSession?.onClose();
  }

  function openKeypad(nextSession: KeypadSession) {
    Keyboard.dismiss();
    // A toast would cover a row of keys.
    hideToast();
    replaceSession(nextSession);
  }

  function closeKeypad() {
    if (sessionRef.current) replaceSession(null);
  }

  // Runs before the touched control, so that a tap on Save saves the clamped value. It never claims the touch.
  function closeKeypadOnTouch() {
    closeKeypad();
    return false;
  }

  return (
    <KeypadControlsContext value={{ openKeypad, closeKeypad }}>
      <KeypadLayoutContext value={{ isOpen: session !== null, ...frame }}>
        <View className="flex-1" onStartShouldSetResponderCapture={closeKeypadOnTouch}>
          {children}
        </View>
        {session && <Keypad session={session} onDone={closeKeypad} onFrameChange={setFrame} />}
      </KeypadLayoutContext>
    </KeypadControlsContext>
  );
}
