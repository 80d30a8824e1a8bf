import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CheckButton } from '../components/checks/CheckButton';
import { CountBadge, Icon, Text, Touchable } from '../components/ui';
import { createThemedStyles, RADIUS, SIZE, SPACE } from '../constants/theme';

function useNoBadgeCount() {
  return 0;
}

function TabButton({ tab, isActive, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, labelKey, useBadgeCount = useNoBadgeCount } = tab;
  const count = useBadgeCount();
  const label = t(labelKey);
  const color = isActive ? 'onFill' : 'onFillMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={count > 0 ? t('common.countLabel', { label, count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
      <Text
        variant="micro"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={[styles.dot, isActive && styles.activeDot]} />
      <View style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

export function TabBar({ state, navigation, routes, hasCheckButton }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const buttons = routes.map(({ name, tab }, index) => (
    <TabButton
      key={name}
      tab={tab}
      isActive={state.index === index}
      onPress={() => navigation.navigate(name)}
    />
  ));
  const middleIndex = Math.ceil(buttons.length / 2);

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {buttons.slice(0, middleIndex)}
        {hasCheckButton && <View style={styles.checkGap} />}
        {buttons.slice(middleIndex)}
      </View>
      {hasCheckButton && <CheckButton />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.tabBar,
    borderTopRightRadius: RADIUS.tabBar,
    backgroundColor: colors.navy,
  },
  tabs: { flexDirection: 'row', minHeight: 58 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, paddingTop: SPACE.xs },
  label: { fontWeight: '600', lineHeight: 14, letterSpacing: -0.2 },
  dot: { width: 4, height: 4, borderRadius: RADIUS.round },
  activeDot: { backgroundColor: colors.onFill },
  badge: { position: 'absolute', top: SPACE.xxs, left: '55%' },
  checkGap: { width: SIZE.checkButton },
}));
