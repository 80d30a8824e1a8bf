import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePublishWeek } from '../../api/schedule';
import { joinDetails } from '../../utils/joinDetails';
import { useFormats } from '../../utils/useFormats';
import { Button, ConfirmSheet, Icon, Pill, Row, Text, Touchable, useToast } from '../ui';
import { CostSheet } from './CostSheet';
import { listDrafts } from './plannerRows';
import { WarningList } from './WarningList';

/** Publishes at once, unless a warning concerns one of the `drafts`. */
function PublishButton({ week, rows, drafts }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const publishWeek = usePublishWeek(week.storeId, week.weekStart);
  const [isConfirming, setIsConfirming] = useState(false);
  const draftIds = new Set(drafts.map((draft) => draft.id));
  const warnedRows = rows.filter((row) =>
    row.warnings.some((warning) => warning.shiftIds.some((id) => draftIds.has(id))),
  );

  async function publishAndReport() {
    await publishWeek();
    showToast(t('schedule.publish.done', { count: drafts.length }));
  }

  return (
    <>
      <Button
        icon="paper-plane"
        label={t('schedule.publish.action')}
        disabled={drafts.length === 0}
        onPress={warnedRows.length > 0 ? () => setIsConfirming(true) : publishAndReport}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('schedule.publish.warningTitle')}
          message={t('schedule.publish.warningBody')}
          confirmLabel={t('schedule.publish.action')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={publishAndReport}
          onClose={() => setIsConfirming(false)}
        >
          <WarningList rows={warnedRows} />
        </ConfirmSheet>
      )}
    </>
  );
}

export function PlannerFooter({ week, rows }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [isCostOpen, setIsCostOpen] = useState(false);
  const drafts = listDrafts(rows);
  const isPublished = drafts.length === 0 && rows.some((row) => row.shifts.length > 0);
  const caption = [
    t('schedule.cost.label'),
    drafts.length > 0 && t('schedule.draftCount', { count: drafts.length }),
  ];
  return (
    <Row>
      <Touchable onPress={() => setIsCostOpen(true)} style={styles.cost}>
        <Text variant="caption" color="secondary">
          {joinDetails(caption)}
        </Text>
        <Row gap="xs">
          <Text variant="header">{formats.won(week.cost.total)}</Text>
          <Icon name="chevron-up" size={16} color="secondary" />
        </Row>
      </Touchable>
      {isPublished ? (
        <Pill tone="good" icon="checkmark-circle" label={t('schedule.status.published')} />
      ) : (
        <PublishButton week={week} rows={rows} drafts={drafts} />
      )}
      {isCostOpen && <CostSheet week={week} onClose={() => setIsCostOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ cost: { flex: 1, justifyContent: 'center' } });
