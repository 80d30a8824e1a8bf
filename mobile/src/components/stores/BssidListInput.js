import { parseBssid } from '@dangbeon/rules/typedInput.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readBssid } from '../../device/bssid';
import { useServices } from '../../device/ServicesContext';
import { Button, Column, IconButton, Input, Notice, Row } from '../ui';

/** `value` holds the typed text of each BSSID. */
export function BssidListInput({ value, onChange, hasError }) {
  const { t } = useTranslation();
  const { wifi } = useServices();
  const [noticeKey, setNoticeKey] = useState(null);

  async function addCurrentNetwork() {
    const bssid = await readBssid(wifi);
    if (!bssid) setNoticeKey('stores.form.bssidUnreadable');
    else if (value.map(parseBssid).includes(bssid)) setNoticeKey('stores.form.bssidListed');
    else {
      setNoticeKey(null);
      onChange([...value, bssid]);
    }
  }

  function replaceEntry(index, text) {
    onChange(value.map((entry, entryIndex) => (entryIndex === index ? text : entry)));
  }

  return (
    <Column gap="sm">
      {value.map((text, index) => (
        <Row key={index} gap="sm">
          <Column grow>
            <Input
              icon="wifi"
              label={t('stores.form.bssidEntry', { number: index + 1 })}
              placeholder="1e:2f:3a:04:0b:c0"
              autoCapitalize="none"
              autoCorrect={false}
              autoFocus={text === ''}
              hasError={hasError && parseBssid(text) === null}
              value={text}
              onChange={(nextText) => replaceEntry(index, nextText)}
            />
          </Column>
          <IconButton
            icon="trash-outline"
            label={t('stores.form.removeBssid', { number: index + 1 })}
            onPress={() => onChange(value.filter((_, entryIndex) => entryIndex !== index))}
          />
        </Row>
      ))}
      <Button
        variant="tinted"
        icon="wifi"
        label={t('stores.form.addCurrentNetwork')}
        onPress={addCurrentNetwork}
      />
      <Notice tone="warning" message={noticeKey && t(noticeKey)} />
      <Button
        variant="plain"
        icon="add"
        label={t('stores.form.typeBssid')}
        onPress={() => onChange([...value, ''])}
      />
    </Column>
  );
}
