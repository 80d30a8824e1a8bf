import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SIZE, SPACE } from '../../constants/theme';
import { ConnectionStrip } from './ConnectionStrip';
import { PageHeader } from './PageHeader';

/**
 * The frame of every screen. Its child is a Scroll or a QueryList.
 * @param {object} props
 * @param {string} [props.overline] Usually the store's name.
 * @param {React.ReactNode} [props.actions] IconButtons for the header.
 * @param {React.ReactNode} [props.footer] The main action, pinned above the keyboard and the home bar.
 * @param {boolean} [props.wide] Uses a laptop's width instead of a phone-width column.
 */
export function Page({ title, overline, actions, footer, wide, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const column = [styles.column, wide && styles.wideColumn];

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so it needs padding too.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
      style={[
        styles.page,
        !isFocused && styles.unfocused,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <PageHeader
          title={title}
          overline={overline}
          actions={actions}
          isTab={isTab}
          style={column}
        />
      </View>
      <ConnectionStrip />
      <View style={[styles.body, column]}>{children}</View>
      <View style={[footer && styles.footerBar, { paddingBottom: isTab ? 0 : insets.bottom }]}>
        {footer ? <View style={[styles.footer, column]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  // A browser would let the keyboard reach the controls of a covered screen.
  unfocused: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  wideColumn: { maxWidth: SIZE.wideColumn },
  header: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  body: { flex: 1 },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
}));
