import { CALCULATION_KINDS } from '@dangbeon/rules/calculators/index.js';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../api/stores';
import { useMe } from '../../api/users';
import {
  StaffMemberCalculator,
  WorkerCalculator,
} from '../../components/calculators/IndividualCalculator';
import { ManualForm } from '../../components/calculators/IndividualForm';
import { KindSelect } from '../../components/calculators/KindSelect';
import { StoreCalculator } from '../../components/calculators/StoreCalculator';
import { ChipSelect, IconButton, Page, QueryView, Scroll, Segments } from '../../components/ui';

const SCOPES = ['store', 'individual'];

/** A link can carry any text, so an unknown value selects the first option. */
function resolveOption(options, value) {
  return options.includes(value) ? value : options[0];
}

function OwnerCalculator({ stores, store, kind, scope, kindSelect, onChange }) {
  const { t } = useTranslation();
  if (!store) {
    return (
      <Scroll isForm>
        {kindSelect}
        <ManualForm kind={kind} />
      </Scroll>
    );
  }
  const selects = (
    <>
      {stores.length > 1 && (
        <ChipSelect
          scrolls
          label={t('calculators.store')}
          options={stores.map(({ id, name }) => ({ value: id, label: name }))}
          value={store.id}
          onChange={(storeId) => onChange({ storeId })}
        />
      )}
      {kindSelect}
      <Segments
        label={t('calculators.scope')}
        options={SCOPES.map((value) => ({ value, label: t(`calculators.scopes.${value}`) }))}
        value={scope}
        onChange={(value) => onChange({ scope: value })}
      />
    </>
  );
  if (scope === 'store') {
    return (
      <StoreCalculator
        key={`${kind}:${store.id}`}
        kind={kind}
        storeId={store.id}
        header={selects}
      />
    );
  }
  return (
    <Scroll isForm>
      {selects}
      <StaffMemberCalculator key={store.id} kind={kind} storeId={store.id} />
    </Scroll>
  );
}

export function CalculatorScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const isOwner = useMe().role === 'owner';
  const storesQuery = useStores();
  const ownedStores = (isOwner && storesQuery.data?.items) || [];
  const store = ownedStores.find(({ id }) => id === params.storeId) ?? ownedStores[0];
  const kind = resolveOption(CALCULATION_KINDS, params.kind);

  const kindSelect = (
    <KindSelect value={kind} onChange={(value) => navigation.setParams({ kind: value })} />
  );
  const savedButton = (
    <IconButton
      icon="bookmarks-outline"
      label={t('calculators.saved.title')}
      onPress={() => linkTo('/calculations')}
    />
  );
  return (
    <Page title={t('calculators.title')} overline={store?.name} actions={savedButton}>
      {isOwner ? (
        <QueryView query={storesQuery} fillsPage>
          {({ items }) => (
            <OwnerCalculator
              stores={items}
              store={store}
              kind={kind}
              scope={resolveOption(SCOPES, params.scope)}
              kindSelect={kindSelect}
              onChange={navigation.setParams}
            />
          )}
        </QueryView>
      ) : (
        <Scroll isForm>
          {kindSelect}
          <WorkerCalculator kind={kind} storeId={params.storeId} />
        </Scroll>
      )}
    </Page>
  );
}
