import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditNotificationSettings } from '../../api/notifications';
import { useAction } from '../../utils/useAction';
import { Toggle, useToast } from '../ui';
import { CATEGORY_ICONS } from './categoryIcons';

/** Flips at once, and flips back with a toast if saving fails. */
export function CategoryToggle({ category, isEnabled }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const editSettings = useEditNotificationSettings();
  const [requestedValue, setRequestedValue] = useState(isEnabled);

  function saveValue(value) {
    setRequestedValue(value);
    return editSettings({ [category]: value });
  }
  const { run, isPending } = useAction(saveValue, (message) => showToast(message, 'bad'));

  return (
    <Toggle
      icon={CATEGORY_ICONS[category]}
      label={t(`notifications.categories.${category}.label`)}
      detail={t(`notifications.categories.${category}.detail`)}
      value={isPending ? requestedValue : isEnabled}
      onChange={run}
    />
  );
}
