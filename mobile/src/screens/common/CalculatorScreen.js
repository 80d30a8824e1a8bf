import { CALCULATION_KINDS } from '@dangbeon/rules/calculators/index.js';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../api/stores';
import { useMe } from '../../api/users';
import { CalculatorQueryPage } from '../../components/calculators/CalculatorQueryPage';
import {
  KindSelect,
  OwnedStoreSelect,
  SCOPES,
  ScopeSelect,
} from '../../components/calculators/CalculatorSelects';
import {
  StaffMemberCalculator,
  WorkerCalculator,
} from '../../components/calculators/IndividualCalculator';
import { ManualForm } from '../../components/calculators/IndividualForm';
import { StoreCalculator } from '../../components/calculators/StoreCalculator';
import { IconButton } from '../../components/ui';

/** A link can carry any text, so an unknown value selects the first option. */
function resolveOption(options, value) {
  return options.includes(value) ? value : options[0];
}

function OwnerCalculator({ stores, kind, layout, params, onChangeParams }) {
  const store = stores.find(({ id }) => id === params.storeId) ?? stores[0];
  if (!store) return <ManualForm kind={kind} layout={layout} />;

  const scope = resolveOption(SCOPES, params.scope);
  const Calculator = scope === 'store' ? StoreCalculator : StaffMemberCalculator;
  const pageProps = { ...layout.pageProps, overline: store.name };
  const selects = (
    <>
      {stores.length > 1 && (
        <OwnedStoreSelect
          stores={stores}
          value={store.id}
          onChange={(storeId) => onChangeParams({ storeId })}
        />
      )}
      {layout.selects}
      <ScopeSelect value={scope} onChange={(value) => onChangeParams({ scope: value })} />
    </>
  );
  // The chosen person outlasts a change of kind; a store run's edits do not.
  const stateKey = scope === 'store' ? `${kind}:${store.id}` : store.id;
  return (
    <Calculator key={stateKey} kind={kind} storeId={store.id} layout={{ pageProps, selects }} />
  );
}

export function CalculatorScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const isOwner = useMe().role === 'owner';
  const storesQuery = useStores();
  const kind = resolveOption(CALCULATION_KINDS, params.kind);
  const savedButton = (
    <IconButton
      icon="bookmarks-outline"
      label={t('calculators.saved.title')}
      onPress={() => linkTo('/calculations')}
    />
  );
  const layout = {
    pageProps: { title: t('calculators.title'), actions: savedButton },
    selects: (
      <KindSelect value={kind} onChange={(value) => navigation.setParams({ kind: value })} />
    ),
  };

  if (!isOwner) return <WorkerCalculator kind={kind} storeId={params.storeId} layout={layout} />;
  return (
    <CalculatorQueryPage query={storesQuery} layout={layout}>
      {({ items }) => (
        <OwnerCalculator
          stores={items}
          kind={kind}
          layout={layout}
          params={params}
          onChangeParams={navigation.setParams}
        />
      )}
    </CalculatorQueryPage>
  );
}
