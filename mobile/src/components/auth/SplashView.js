import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, useColors } from '../../constants/theme';

export function SplashView() {
  const { t } = useTranslation();
  return (
    <View style={useStyles().splash}>
      <ActivityIndicator size="large" color={useColors().onFill} aria-label={t('common.loading')} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  splash: { flex: 1, justifyContent: 'center', backgroundColor: colors.navy },
}));
