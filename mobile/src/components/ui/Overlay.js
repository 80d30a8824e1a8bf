import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect } from 'react';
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
 * Covers the window while it is mounted. `onClose` handles Android's back button and Escape.
 *
 * On iOS each Modal is a view controller. A nested one fails to appear while its parent is fading in,
 * and unmounting both at once freezes the app, so there a nested overlay is a view of the window.
 */
export function Overlay({ label, onClose, children }) {
  const isNested = use(IsInsideModalContext);
  const navigation = use(NavigationContext);
  // The browser's Back button or a notification can change the screen beneath the overlay.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  if (isNested && Platform.OS === 'ios') return <WindowOverlay>{children}</WindowOverlay>;

  return (
    <Modal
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
