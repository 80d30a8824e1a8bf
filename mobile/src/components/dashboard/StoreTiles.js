import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section, Tile, TileGrid } from '../ui';

function listTiles(storeId, waiting) {
  const storePath = `/stores/${storeId}`;
  return [
    { name: 'staff', icon: 'people', path: `${storePath}/staff` },
    { name: 'schedule', icon: 'calendar', tone: 'good', path: `/schedule?storeId=${storeId}` },
    {
      name: 'applications',
      icon: 'person-add',
      tone: 'warning',
      path: `${storePath}/applications`,
      count: waiting?.applications,
    },
    {
      name: 'requests',
      icon: 'swap-horizontal',
      path: `/requests?storeId=${storeId}`,
      count: waiting?.requests,
    },
    {
      name: 'records',
      icon: 'time',
      tone: 'good',
      path: `${storePath}/records`,
      count: waiting?.flagged,
    },
    { name: 'qr', icon: 'qr-code', tone: 'warning', path: `${storePath}/qr` },
    { name: 'calculator', icon: 'calculator', path: `/calculator?storeId=${storeId}` },
    { name: 'payroll', icon: 'wallet', tone: 'good', path: `${storePath}/payroll` },
    { name: 'edit', icon: 'settings', tone: 'neutral', path: `${storePath}/edit` },
  ];
}

/** @param {{ waiting?: { applications: number, requests: number, flagged: number } }} props */
export function StoreTiles({ storeId, waiting }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <Section title={t('home.dashboard.manage')}>
      <TileGrid>
        {listTiles(storeId, waiting).map(({ name, path, ...props }) => (
          <Tile
            key={name}
            title={t(`home.tiles.${name}.title`)}
            caption={t(`home.tiles.${name}.caption`)}
            onPress={() => linkTo(path)}
            {...props}
          />
        ))}
      </TileGrid>
    </Section>
  );
}
