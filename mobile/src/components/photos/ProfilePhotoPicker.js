import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRemoveProfilePhoto, useSetProfilePhoto } from '../../api/photos';
import { useMe } from '../../api/users';
import { createThemedStyles, RADIUS, SPACE } from '../../constants/theme';
import { Avatar, Button, Column, Icon, Text, Touchable } from '../ui';
import { PhotoSourceSheet } from './PhotoSourceSheet';

const AVATAR_SIZE = 88;

/** Saves the signed-in user's photo as soon as it is picked, independently of any form around it. */
export function ProfilePhotoPicker() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, photoUrl } = useMe();
  const setProfilePhoto = useSetProfilePhoto();
  const removeProfilePhoto = useRemoveProfilePhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function removePhoto() {
    await removeProfilePhoto();
    setIsSheetOpen(false);
  }

  return (
    <Column gap="xs">
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <View style={styles.placeholder}>
          {photoUrl ? (
            <Avatar name={name ?? ''} photoUrl={photoUrl} size={AVATAR_SIZE} />
          ) : (
            <Icon name="person" size={40} />
          )}
          <View style={styles.badge}>
            <Icon name="camera" size={15} color="onFill" />
          </View>
        </View>
        <Text variant="title" color="action">
          {t(photoUrl ? 'photos.change' : 'photos.add')}
        </Text>
      </Touchable>
      <Text variant="caption" color="secondary" centered>
        {t('photos.visibility')}
      </Text>
      {isSheetOpen && (
        <PhotoSourceSheet
          title={t('photos.profileTitle')}
          purpose="profile"
          onPick={([photo]) => setProfilePhoto(photo)}
          onClose={() => setIsSheetOpen(false)}
        >
          {photoUrl && (
            <Button
              variant="dangerTinted"
              icon="trash-outline"
              label={t('photos.remove')}
              onPress={removePhoto}
            />
          )}
        </PhotoSourceSheet>
      )}
    </Column>
  );
}

const CIRCLE = { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round };

const useStyles = createThemedStyles((colors) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: SPACE.sm },
  placeholder: {
    ...CIRCLE,
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    backgroundColor: colors.actionFill,
  },
  badge: {
    ...CIRCLE,
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 32,
    height: 32,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.actionSolid,
  },
}));
