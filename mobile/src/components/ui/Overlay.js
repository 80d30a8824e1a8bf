import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

// Without this, a Modal forces an iPhone into portrait.
const ORIENTATIONS = ['portrait', 'landscape'];

const IsInsideModalContext = createContext(false);

function WindowOverlay({ children }) {
  // Unlike a Modal, it leaves the input beneath it focused.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

/**
 * The browser's Back button or a notification can change the screen beneath the overlay, which then
 * closes. One that stays mounted, to keep typed values, is hidden until its screen returns: Android
 * would otherwise dismiss its dialog and not show it again.
 */
function useIsScreenCovered(onClose) {
  const navigation = use(NavigationContext);
  const [isCovered, setIsCovered] = useState(false);
  const handleBlur = useEffectEvent(() => {
    setIsCovered(true);
    onClose();
  });
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setIsCovered(false)), [navigation]);
  return isCovered;
}

/**
 * Covers the window while it is mounted. `onClose` handles Android's back button and Escape.
 *
 * On iOS each Modal is a view controller. A nested one fails to appear while its parent is fading in,
 * and unmounting both at once freezes the app, so there a nested overlay is a view of the window.
 */
export function Overlay({ label, onClose, children }) {
  const isNested = use(IsInsideModalContext);
  const isScreenCovered = useIsScreenCovered(onClose);

  if (isNested && Platform.OS === 'ios') return <WindowOverlay>{children}</WindowOverlay>;

  return (
    <Modal
      visible={!isScreenCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onClose}
    >
      <IsInsideModalContext value>{children}</IsInsideModalContext>
    </Modal>
  );
}
