import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Row } from './Layout';
import { Notice } from './Notice';
import { Page } from './Page';
import { Scroll } from './Scroll';
import { ConfirmSheet, Sheet } from './Sheet';

export function DiscardSheet(props) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
}

/** Asks before the user leaves the screen by any route while `hasUnsavedChanges`. */
export function DiscardGuard({ hasUnsavedChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

/** A Page of Fields with a pinned submit button. Other props go to Page. */
export function FormPage({ form, submitLabel, children, ...props }) {
  const footer = (
    <>
      <Notice tone="bad" message={form.errorMessage} />
      <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Page footer={footer} {...props}>
      <Scroll isForm>{children}</Scroll>
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Page>
  );
}

/**
 * A Sheet of Fields. Dismissing it asks before discarding typed values; Cancel does not. Other props
 * go to Sheet.
 */
export function FormSheet({ form, submitLabel, isDestructive, onClose, children, ...props }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const footer = (
    <>
      <Notice tone="bad" message={form.errorMessage} />
      <Row>
        <Button grow variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          grow
          variant={isDestructive ? 'danger' : 'primary'}
          label={submitLabel}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      </Row>
    </>
  );
  return (
    <Sheet
      footer={footer}
      onClose={form.hasUnsavedChanges ? () => setIsAsking(true) : onClose}
      {...props}
    >
      {children}
      {isAsking && <DiscardSheet onConfirm={onClose} onClose={() => setIsAsking(false)} />}
    </Sheet>
  );
}
