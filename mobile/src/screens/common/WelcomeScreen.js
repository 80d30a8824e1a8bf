import { profileInput } from '@dangbeon/rules/inputs/users.js';
import { useTranslation } from 'react-i18next';
import { useEditProfile } from '../../api/users';
import { ProfileFields } from '../../components/account/ProfileFields';
import { AuthPage } from '../../components/auth/AuthPage';
import { RoleSelect } from '../../components/auth/RoleSelect';
import { Button, Field, Notice, Text, useSchemaForm } from '../../components/ui';
import { useSession } from '../../store/SessionProvider';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const form = useSchemaForm({
    schema: profileInput,
    defaultValues: { role: null, name: '', birthDate: '' },
    onSubmit: useEditProfile(),
  });
  return (
    <AuthPage>
      <Text variant="header" role="heading" aria-level={2}>
        {t('auth.welcome.title')}
      </Text>
      <Field form={form} name="role" label={t('auth.welcome.role')} input={RoleSelect} />
      <ProfileFields form={form} />
      <Notice tone="bad" message={form.errorMessage} />
      <Button large label={t('auth.welcome.submit')} onPress={form.submit} />
      <Button variant="plain" label={t('auth.signOut')} onPress={signOut} />
    </AuthPage>
  );
}
