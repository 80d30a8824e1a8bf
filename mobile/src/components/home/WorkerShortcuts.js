import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section, Tile, TileGrid } from '../ui';

/** Each name is both the path and the translation key. */
const SHORTCUTS = [
  { name: 'records', icon: 'time', tone: 'good' },
  { name: 'requests', icon: 'swap-horizontal', tone: 'warning' },
  { name: 'calculator', icon: 'calculator', tone: 'action' },
  { name: 'find', icon: 'search', tone: 'neutral' },
];

export function WorkerShortcuts() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <Section title={t('checks.home.shortcuts')}>
      <TileGrid>
        {SHORTCUTS.map(({ name, icon, tone }) => (
          <Tile
            key={name}
            icon={icon}
            tone={tone}
            title={t(`checks.home.${name}`)}
            caption={t(`checks.home.${name}Caption`)}
            onPress={() => linkTo(`/${name}`)}
          />
        ))}
      </TileGrid>
    </Section>
  );
}
