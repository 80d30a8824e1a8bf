import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACE } from '../../constants/theme';
import { Column, IconButton, Notice, Overlay, Photo, Row, Text } from '../ui';
import { ZoomableView } from './ZoomableView';

export function PhotoViewer({ url, title, caption, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Overlay label={title} onClose={onClose}>
      <StatusBar style="light" />
      <View style={styles.backdrop}>
        <ZoomableView>
          <Photo
            url={url}
            label={title}
            contentFit="contain"
            draggable={false}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </ZoomableView>
        <Column style={[styles.header, { paddingTop: insets.top + SPACE.sm }]}>
          <Row>
            <Column gap="xxs" grow>
              <Text variant="title" color="onFill" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="caption" color="onFill">
                {caption}
              </Text>
            </Column>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <Notice tone="bad" message={hasFailed && t('photos.loadFailed')} />
        </Column>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.black },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.sm,
    backgroundColor: colors.scrim,
  },
}));
