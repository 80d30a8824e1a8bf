import { createContext, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADIUS, SHADOW, SIZE, SPACE } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const DURATION_MS = { good: 2500, bad: 6000 };

const ToastContext = createContext(null);

/** A modal covers its parent's toasts, so each modal has a provider of its own. */
export function ToastProvider({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, tone = 'good') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View role="alert" style={[styles.overlay, { top: insets.top + SPACE.sm }]}>
          <Row gap="sm" style={[styles.toast, styles[toast.tone]]}>
            <Icon
              name={toast.tone === 'good' ? 'checkmark-circle' : 'alert-circle'}
              color="onFill"
            />
            <Text color="onFill">{toast.message}</Text>
          </Row>
        </View>
      )}
    </ToastContext>
  );
}

/** @returns {(message: string, tone?: 'good' | 'bad') => void} */
export function useToast() {
  return use(ToastContext);
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: SIZE.column,
    width: '100%',
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW.raised,
  },
  good: { backgroundColor: colors.goodSolid },
  bad: { backgroundColor: colors.badSolid },
}));
