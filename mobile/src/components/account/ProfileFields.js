import { useTranslation } from 'react-i18next';
import { ProfilePhotoPicker } from '../photos/ProfilePhotoPicker';
import { DateInput, Field } from '../ui';

export function ProfileFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <ProfilePhotoPicker />
      <Field
        form={form}
        name="name"
        label={t('auth.welcome.name')}
        hint={t('account.profile.nameHint')}
        icon="person-outline"
        autoComplete="name"
      />
      <Field
        form={form}
        name="birthDate"
        label={t('auth.welcome.birthDate')}
        hint={t('auth.welcome.birthDateHint')}
        input={DateInput}
        isOptional
      />
    </>
  );
}
