import { profileInput } from '@dangbeon/rules/inputs/users.js';
import { useTranslation } from 'react-i18next';
import { useEditProfile, useMe } from '../../api/users';
import { ProfileFields } from '../../components/account/ProfileFields';
import { RoleSelect } from '../../components/auth/RoleSelect';
import {
  Card,
  Field,
  FormPage,
  ListRow,
  RowGroup,
  useSchemaForm,
  useToast,
} from '../../components/ui';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const editProfile = useEditProfile();
  const showToast = useToast();
  const form = useSchemaForm({
    schema: profileInput,
    defaultValues: { role: me.role, name: me.name, birthDate: me.birthDate ?? '' },
    async onSubmit(profile) {
      await editProfile(profile);
      showToast(t('common.saved'));
      // A new role replaces the whole navigator, including this screen.
      if (profile.role === me.role) navigation.goBack();
    },
  });
  return (
    <FormPage title={t('account.profile.title')} form={form} submitLabel={t('common.save')}>
      <Card>
        <ProfileFields form={form} />
        {me.canChangeRole && (
          <Field form={form} name="role" label={t('account.profile.role')} input={RoleSelect} />
        )}
      </Card>
      <RowGroup>
        <ListRow icon="mail" tone="neutral" title={t('auth.signIn.email')} detail={me.email} />
        {!me.canChangeRole && (
          <ListRow
            icon="lock-closed"
            tone="neutral"
            title={t(`common.role.${me.role}`)}
            detail={t('auth.errors.roleLocked')}
          />
        )}
      </RowGroup>
    </FormPage>
  );
}
