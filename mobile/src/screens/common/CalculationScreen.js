import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalculation, useDeleteCalculation } from '../../api/calculators';
import { IndividualResult } from '../../components/calculators/IndividualResult';
import { StoreResult } from '../../components/calculators/StoreResult';
import { ConfirmSheet, IconButton, Page, QueryView } from '../../components/ui';

export function CalculationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { calculationId } = route.params;
  const [isDeleting, setIsDeleting] = useState(false);
  const query = useCalculation(calculationId);
  const deleteCalculation = useDeleteCalculation(calculationId);

  function showRun(run) {
    navigation.setParams({ calculationId: run.id });
  }

  async function deleteAndLeave() {
    await deleteCalculation();
    navigation.goBack();
  }

  const deleteButton = query.data && (
    <IconButton
      icon="trash-outline"
      label={t('common.delete')}
      onPress={() => setIsDeleting(true)}
    />
  );
  return (
    <Page
      title={t('calculators.result.title')}
      overline={query.data?.storeName}
      actions={deleteButton}
    >
      <QueryView query={query} fillsPage>
        {(run) =>
          run.scope === 'store' ? (
            <StoreResult key={run.id} query={query} onRecalculated={showRun} />
          ) : (
            <IndividualResult key={run.id} run={run} onRecalculated={showRun} />
          )
        }
      </QueryView>
      {isDeleting && (
        <ConfirmSheet
          isDestructive
          title={t('calculators.result.deleteTitle')}
          message={t('calculators.result.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteAndLeave}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Page>
  );
}
