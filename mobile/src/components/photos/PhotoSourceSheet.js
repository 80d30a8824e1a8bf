import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { pickPhotos } from '../../device/photoPicker';
import { Button, Column, Notice, Sheet } from '../ui';

/**
 * Offers the library and the camera. The sheet stays mounted under the system's picker, because iOS
 * cannot present the picker while a modal is being dismissed.
 * @param {{ onPick: (photos: import('../../device/photoPicker').LocalPhoto[]) => unknown }} props
 */
export function PhotoSourceSheet({ title, purpose, onPick, onClose, children }) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState(undefined);

  async function pickFromSource(source) {
    const result = await pickPhotos(source, purpose);
    setFailure(result.failure);
    if (result.failure || result.photos.length === 0) return;
    await onPick(result.photos);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Notice tone="bad" message={failure && t(`photos.failures.${failure}`)}>
        {failure === 'cameraDenied' && (
          <Button
            variant="secondary"
            label={t('photos.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        )}
      </Notice>
      <Column gap="sm">
        <Button
          variant="tinted"
          icon="images-outline"
          label={t('photos.fromLibrary')}
          onPress={() => pickFromSource('library')}
        />
        <Button
          variant="tinted"
          icon="camera-outline"
          label={t('photos.fromCamera')}
          onPress={() => pickFromSource('camera')}
        />
        {children}
      </Column>
    </Sheet>
  );
}
