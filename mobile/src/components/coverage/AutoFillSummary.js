import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProposal, useUndoAutoFill } from '../../api/coverage';
import { Button, Column, ListRow, Row, RowGroup, useToast } from '../ui';
import { OpenReasonsSheet } from './OpenReasonsSheet';

function ProposalResult({ storeId, weekStart, proposal }) {
  const { assignedCount, openCount, openSlots } = proposal;
  const { t } = useTranslation();
  const showToast = useToast();
  const undoAutoFill = useUndoAutoFill(storeId, weekStart);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCovered = openCount === 0;

  async function undoAndReport() {
    await undoAutoFill();
    showToast(t('coverage.autoFill.undone'));
  }

  return (
    <Column>
      <ListRow
        icon={isCovered ? 'checkmark-circle' : 'warning'}
        tone={isCovered ? 'good' : 'warning'}
        title={t('coverage.autoFill.filled', { count: assignedCount })}
        detail={
          isCovered
            ? t('coverage.autoFill.allCovered')
            : t('coverage.autoFill.stayedOpen', { count: openCount })
        }
      />
      <Row gap="sm">
        <Button
          grow
          variant="secondary"
          label={t('coverage.autoFill.undo')}
          onPress={undoAndReport}
        />
        {!isCovered && (
          <Button
            grow
            variant="tinted"
            label={t('coverage.autoFill.seeWhy')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      {isSheetOpen && <OpenReasonsSheet slots={openSlots} onClose={() => setIsSheetOpen(false)} />}
    </Column>
  );
}

/** The week's unpublished proposal, if there is one, and the link to the staffing needs. */
export function AutoFillSummary({ storeId, weekStart }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const proposal = useProposal(storeId, weekStart).data;
  const hasProposal = proposal !== undefined && proposal.assignedCount + proposal.openCount > 0;
  return (
    <RowGroup>
      {hasProposal && (
        <ProposalResult storeId={storeId} weekStart={weekStart} proposal={proposal} />
      )}
      <ListRow
        icon="people"
        title={t('coverage.needs.title')}
        detail={t('coverage.needs.linkDetail')}
        onPress={() => linkTo(`/stores/${storeId}/needs`)}
      />
    </RowGroup>
  );
}
