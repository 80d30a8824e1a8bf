import { INVITE_CODE_LENGTH, parseInviteCode } from '@dangbeon/rules/invites.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useInvitingStore, useSubmitInvitedApplication } from '../../api/hiring';
import { ApplicationFooter } from '../../components/hiring/ApplicationFooter';
import { ListingHero } from '../../components/hiring/ListingHero';
import {
  Button,
  FieldFrame,
  Input,
  Notice,
  Page,
  QueryView,
  Scroll,
  Text,
} from '../../components/ui';

function InvitingStore({ code }) {
  const { t } = useTranslation();
  const query = useInvitingStore(code);
  const askToJoin = useSubmitInvitedApplication(code);
  if (query.error?.status === 404) return <Notice tone="bad" message={query.error.message} />;
  return (
    <QueryView query={query} cardCount={1}>
      {(store) => (
        <>
          <ListingHero store={store} />
          <ApplicationFooter storeId={store.id}>
            <Button label={t('hiring.join.submit')} onPress={askToJoin} />
            <Text variant="caption" color="secondary" centered>
              {t('hiring.join.nextStep')}
            </Text>
          </ApplicationFooter>
        </>
      )}
    </QueryView>
  );
}

function JoinForm({ linkedCode = '' }) {
  const { t } = useTranslation();
  const [text, setText] = useState(linkedCode);
  const code = parseInviteCode(text);
  const isMalformed = code === null && text.replace(/[\s-]/g, '').length >= INVITE_CODE_LENGTH;
  const label = t('hiring.join.code');

  function handleChange(nextText) {
    setText(nextText);
    // The keyboard would cover the store that a complete code reveals.
    if (parseInviteCode(nextText)) Keyboard.dismiss();
  }

  return (
    <Scroll isForm>
      <FieldFrame
        label={label}
        hint={code ? null : t('hiring.join.codeHint')}
        error={isMalformed && t('hiring.validation.inviteCode')}
      >
        <Input
          icon="ticket-outline"
          label={label}
          placeholder="XXXX-XXXX"
          keyboardType="ascii-capable"
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={linkedCode === ''}
          hasError={isMalformed}
          value={text}
          onChange={handleChange}
        />
      </FieldFrame>
      {code && <InvitingStore code={code} />}
    </Scroll>
  );
}

export function JoinScreen({ route }) {
  const { t } = useTranslation();
  const linkedCode = route.params?.code;
  return (
    <Page title={t('hiring.join.title')}>
      <JoinForm key={linkedCode} linkedCode={linkedCode} />
    </Page>
  );
}
