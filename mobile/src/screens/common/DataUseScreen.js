import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { TopicRow } from '../../components/account/TopicRow';
import { Button, Notice, Page, Pill, RowGroup, Scroll, Section } from '../../components/ui';

const TOPIC_ICONS_BY_SECTION = {
  stored: { profile: 'person', work: 'time', messages: 'chatbubbles', devices: 'phone-portrait' },
  permissions: {
    location: 'location',
    camera: 'camera',
    photos: 'image',
    notifications: 'notifications',
  },
  protection: { encryption: 'lock-closed', outside: 'globe', retention: 'trash' },
};

function TopicSection({ section, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <Section title={t(`account.privacy.sections.${section}`)}>
      <RowGroup>
        {Object.entries(TOPIC_ICONS_BY_SECTION[section]).map(([topic, icon]) => (
          <TopicRow
            key={topic}
            icon={icon}
            textKey={`account.privacy.topics.${topic}`}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function DataUseScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('account.more.links.privacy')}>
      <Scroll>
        <Notice message={t('account.privacy.intro')} />
        <TopicSection section="stored" />
        <TopicSection
          section="permissions"
          trailing={<Pill label={t('account.privacy.optional')} />}
        />
        {Platform.OS !== 'web' && (
          <Button
            variant="tinted"
            icon="settings-outline"
            label={t('account.privacy.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        )}
        <TopicSection section="protection" tone="good" />
      </Scroll>
    </Page>
  );
}
