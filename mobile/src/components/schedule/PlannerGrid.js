import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProposal } from '../../api/coverage';
import { filterByName } from '../../utils/filterByName';
import { AutoFillButton } from '../coverage/AutoFillButton';
import { AutoFillSummary } from '../coverage/AutoFillSummary';
import { InviteStaffButton } from '../hiring/InviteStaffButton';
import { NameSearch, Row, StateMessage, Text } from '../ui';
import { GridLegend } from './GridLegend';
import { PlannerRow } from './PlannerRow';
import { listDrafts } from './plannerRows';
import { CopyWeekButton, DiscardDraftsButton } from './PlannerTools';
import { ShiftSheet } from './ShiftSheet';
import { SkippedShifts } from './SkippedShifts';
import { WeekGrid } from './WeekGrid';

function NoStaffMessage({ storeId }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="people-outline"
      title={t('schedule.noStaff.title')}
      message={t('schedule.noStaff.body')}
    >
      <InviteStaffButton storeId={storeId} />
    </StateMessage>
  );
}

/** The editable grid of one store's week. `header` scrolls with it. */
export function PlannerGrid({ storeId, weekStart, query, rows, header }) {
  const { t } = useTranslation();
  const [cell, setCell] = useState(null);
  const [searchText, setSearchText] = useState('');
  const [copyReport, setCopyReport] = useState(null);
  const visibleRows = useMemo(() => filterByName(rows, searchText), [rows, searchText]);
  const proposal = useProposal(storeId, weekStart).data;

  const hasProposal = proposal?.assignedCount > 0 || proposal?.openCount > 0;
  const storeWeek = { storeId, weekStart };
  const draftCount = listDrafts(rows).length;
  const isReportCurrent = copyReport?.storeId === storeId && copyReport.weekStart === weekStart;
  const reportSkipped = (skipped) => setCopyReport({ ...storeWeek, skipped });

  const tools = (
    <>
      <Row gap="sm">
        <CopyWeekButton {...storeWeek} onSkipped={reportSkipped} />
        <AutoFillButton {...storeWeek} />
      </Row>
      {hasProposal && <AutoFillSummary {...storeWeek} />}
      {isReportCurrent && copyReport.skipped.length > 0 && (
        <SkippedShifts skipped={copyReport.skipped} onDismiss={() => setCopyReport(null)} />
      )}
      <NameSearch personCount={rows.length} value={searchText} onChange={setSearchText} />
    </>
  );
  const footer = (
    <>
      {visibleRows.length === 0 && <Text color="secondary">{t('schedule.noNameMatch')}</Text>}
      <GridLegend />
      {!hasProposal && <AutoFillSummary {...storeWeek} />}
      {draftCount > 0 && <DiscardDraftsButton {...storeWeek} draftCount={draftCount} />}
    </>
  );
  return (
    <>
      <WeekGrid
        query={query}
        weekStart={weekStart}
        rows={rows}
        visibleRows={visibleRows}
        renderRow={(row) => <PlannerRow row={row} weekStart={weekStart} onSelect={setCell} />}
        header={
          <>
            {header}
            {rows.length > 0 && tools}
          </>
        }
        footer={footer}
        empty={<NoStaffMessage storeId={storeId} />}
      />
      {cell && query.data && (
        <ShiftSheet
          week={query.data}
          rows={rows}
          cell={cell}
          onChangeCell={setCell}
          onClose={() => setCell(null)}
        />
      )}
    </>
  );
}
