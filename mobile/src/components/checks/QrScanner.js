import { parseQrCode } from '@dangbeon/rules/checkProof.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACE } from '../../constants/theme';
import { loadQrCamera } from '../../device/loadQrCamera';
import { Button, Overlay, Text } from '../ui';

const FRAME_SIZE = 240;
const CORNER_WIDTH = 4;
const CORNERS = [
  { top: 0, left: 0, borderTopWidth: CORNER_WIDTH, borderLeftWidth: CORNER_WIDTH },
  { top: 0, right: 0, borderTopWidth: CORNER_WIDTH, borderRightWidth: CORNER_WIDTH },
  { bottom: 0, left: 0, borderBottomWidth: CORNER_WIDTH, borderLeftWidth: CORNER_WIDTH },
  { bottom: 0, right: 0, borderBottomWidth: CORNER_WIDTH, borderRightWidth: CORNER_WIDTH },
];

/** Returns the camera module once it is loaded and permitted. */
function useQrCamera(onFinish) {
  const [camera, setCamera] = useState(null);
  useEffect(() => {
    async function openCamera() {
      const loadedCamera = await loadQrCamera();
      if (await loadedCamera.requestCameraPermission()) setCamera(loadedCamera);
      else onFinish({ failure: 'denied' });
    }
    openCamera().catch(() => onFinish({ failure: 'unavailable' }));
  }, [onFinish]);
  return camera;
}

/** @param {{ onFinish: (result: { code: string } | { failure: string }) => void }} props */
export function QrScanner({ onFinish }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const camera = useQrCamera(onFinish);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  const cancelScan = () => onFinish({ failure: 'cancelled' });

  /** A counter also shows payment and menu codes, which must not end the scan. */
  function handleCode(code) {
    if (parseQrCode(code)) onFinish({ code });
    else setHasSeenOtherCode(true);
  }

  return (
    <Overlay label={t('checks.scanner.title')} onClose={cancelScan}>
      <View style={styles.screen}>
        {camera && (
          <camera.QrCamera
            onCode={handleCode}
            onError={() => onFinish({ failure: 'unavailable' })}
          />
        )}
        <View style={[styles.dimmed, styles.top]}>
          <Text variant="header" color="onFill" centered>
            {t('checks.scanner.title')}
          </Text>
        </View>
        <View style={styles.middle}>
          <View style={styles.dimmed} />
          <View style={styles.frame}>
            {CORNERS.map((corner, index) => (
              <View key={index} style={[styles.corner, corner]} />
            ))}
          </View>
          <View style={styles.dimmed} />
        </View>
        <View
          style={[styles.dimmed, styles.bottom, { paddingBottom: insets.bottom + SPACE.section }]}
        >
          <Text color="onFill" centered aria-live="polite">
            {t(hasSeenOtherCode ? 'attendance.errors.qrInvalid' : 'checks.scanner.hint')}
          </Text>
          <Button variant="secondary" label={t('common.cancel')} onPress={cancelScan} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.black },
  dimmed: { flex: 1, backgroundColor: colors.cameraScrim },
  top: { justifyContent: 'flex-end', padding: SPACE.section },
  middle: { flexDirection: 'row' },
  bottom: { justifyContent: 'space-between', padding: SPACE.section },
  frame: { width: FRAME_SIZE, height: FRAME_SIZE },
  corner: { position: 'absolute', width: 36, height: 36, borderColor: colors.white },
}));
