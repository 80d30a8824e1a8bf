import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/users';
import { ListRow, RowGroup, Section } from '../ui';

const isWorker = (me) => me.role === 'worker';
const isSupport = (me) => me.isSupport;

/** A link's title is the translation `account.more.links.<name>`. */
const LINKS_BY_SECTION = {
  work: [
    { name: 'requests', path: '/requests', icon: 'swap-horizontal', isVisible: isWorker },
    { name: 'records', path: '/records', icon: 'time', isVisible: isWorker },
    { name: 'availability', path: '/availability', icon: 'calendar', isVisible: isWorker },
    { name: 'find', path: '/find', icon: 'map', isVisible: isWorker },
    { name: 'applications', path: '/applications', icon: 'paper-plane', isVisible: isWorker },
    { name: 'join', path: '/join', icon: 'ticket', isVisible: isWorker },
  ],
  pay: [
    { name: 'pay', path: '/pay', icon: 'wallet', tone: 'good', isVisible: isWorker },
    { name: 'payslips', path: '/payslips', icon: 'receipt', tone: 'good', isVisible: isWorker },
    { name: 'calculator', path: '/calculator', icon: 'calculator', tone: 'good' },
  ],
  settings: [
    { name: 'notifications', path: '/settings/notifications', icon: 'notifications' },
    { name: 'language', path: '/settings/language', icon: 'language' },
    { name: 'passkeys', path: '/settings/passkeys', icon: 'finger-print' },
    { name: 'devices', path: '/settings/devices', icon: 'phone-portrait' },
  ],
  help: [
    { name: 'support', path: '/support', icon: 'headset', tone: 'warning', isVisible: isSupport },
    { name: 'inquiry', path: '/inquiry', icon: 'chatbubble-ellipses', tone: 'warning' },
    { name: 'privacy', path: '/settings/privacy', icon: 'shield-checkmark', tone: 'neutral' },
    { name: 'deletion', path: '/settings/deletion', icon: 'trash', tone: 'bad' },
  ],
};

function MenuSection({ section, links }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const me = useMe();
  const visibleLinks = links.filter((link) => link.isVisible?.(me) ?? true);
  if (visibleLinks.length === 0) return null;
  return (
    <Section title={t(`account.more.sections.${section}`)}>
      <RowGroup>
        {visibleLinks.map(({ name, path, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`account.more.links.${name}`)}
            onPress={() => linkTo(path)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function MoreMenu() {
  return Object.entries(LINKS_BY_SECTION).map(([section, links]) => (
    <MenuSection key={section} section={section} links={links} />
  ));
}
