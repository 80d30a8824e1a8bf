import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoard } from '../../api/attendance';
import { useStore } from '../../api/stores';
import { FlaggedNotice } from '../../components/attendance/FlaggedNotice';
import { BoardHero } from '../../components/dashboard/BoardHero';
import { BoardList } from '../../components/dashboard/BoardList';
import { StoreTiles } from '../../components/dashboard/StoreTiles';
import { IconButton, Page } from '../../components/ui';

export function StoreDashboardScreen({ route }) {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const { data: store } = useStore(storeId);
  const board = useBoard(storeId);
  const listRef = useRef(null);
  const scrollToTiles = () => listRef.current.scrollToEnd({ animated: true });
  return (
    <Page
      title={t('home.dashboard.title')}
      overline={store?.name}
      actions={
        <IconButton
          icon="grid-outline"
          label={t('home.dashboard.manage')}
          onPress={scrollToTiles}
        />
      }
    >
      <BoardList
        ref={listRef}
        storeId={storeId}
        query={board}
        header={
          board.data && (
            <>
              <BoardHero board={board.data} />
              <FlaggedNotice storeId={storeId} />
            </>
          )
        }
        footer={
          store?.view === 'owner' && <StoreTiles storeId={storeId} waiting={board.data?.waiting} />
        }
      />
    </Page>
  );
}
