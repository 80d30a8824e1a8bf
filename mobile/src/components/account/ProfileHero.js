import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/users';
import { Avatar, Button, Column, Hero, Pill, Row, Text } from '../ui';

export function ProfileHero() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const me = useMe();
  return (
    <Hero>
      <Row gap="lg">
        <Avatar name={me.name} photoUrl={me.photoUrl} size={64} />
        <Column gap="xs" grow>
          <Text variant="header" color="onFill">
            {me.name}
          </Text>
          <Text color="onFillMuted" numberOfLines={1}>
            {me.email}
          </Text>
          <Row>
            <Pill tone="glass" label={t(`common.role.${me.role}`)} />
          </Row>
        </Column>
      </Row>
      <Button
        variant="glass"
        icon="create-outline"
        label={t('account.more.editProfile')}
        onPress={() => linkTo('/profile')}
      />
    </Hero>
  );
}
