import { CHECK_METHODS, STORE_CATEGORIES } from '@dangbeon/rules/inputs/stores.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { METHOD_ICONS } from '../checks/methodIcons';
import { WageField } from '../staff/TermFields';
import { Card, ChipSelect, Field, NumberInput, Section, ToggleField } from '../ui';
import { BssidListInput } from './BssidListInput';
import { listCategoryOptions } from './categoryOptions';
import { StoreLocationFields } from './StoreLocationFields';

function ListingFields({ form }) {
  const { t } = useTranslation();
  const category = useWatch({ control: form.control, name: 'category' });
  const isCustomCategory = category !== null && !STORE_CATEGORIES.includes(category);
  const customOptions = isCustomCategory ? [{ value: category, label: category }] : [];
  return (
    <>
      <Field
        form={form}
        name="category"
        input={ChipSelect}
        label={t('stores.form.category')}
        options={[...listCategoryOptions(t), ...customOptions]}
      />
      <Field
        form={form}
        name="description"
        label={t('stores.form.description')}
        placeholder={t('stores.form.descriptionPlaceholder')}
        multiline
        isOptional
      />
      <ToggleField
        form={form}
        name="openToApply"
        label={t('stores.form.openToApply')}
        detail={t('stores.form.openToApplyDetail')}
      />
    </>
  );
}

function CheckMethodFields({ form }) {
  const { t } = useTranslation();
  const [methods, wifiBssids] = useWatch({
    control: form.control,
    name: ['methods', 'wifiBssids'],
  });
  return (
    <>
      <Field
        form={form}
        name="methods"
        input={ChipSelect}
        multiple
        label={t('stores.form.methods')}
        hint={t('stores.form.methodsHint')}
        options={CHECK_METHODS.map((value) => ({
          value,
          icon: METHOD_ICONS[value],
          label: t(`common.method.${value}`),
        }))}
      />
      {(methods.includes('wifi') || wifiBssids.length > 0) && (
        <Field
          form={form}
          name="wifiBssids"
          input={BssidListInput}
          label={t('stores.form.bssids')}
          hint={t('stores.form.bssidsHint')}
        />
      )}
    </>
  );
}

/** Every field of a store. `children` follow the pay terms. */
export function StoreFields({ form, children }) {
  const { t } = useTranslation();
  return (
    <>
      {/* The address is near the top, so that its suggestions fit above the keyboard. */}
      <Card>
        <Field form={form} name="name" icon="storefront-outline" label={t('stores.form.name')} />
        <StoreLocationFields form={form} />
      </Card>
      <Section title={t('stores.form.listingSection')}>
        <Card>
          <ListingFields form={form} />
        </Card>
      </Section>
      <Section title={t('stores.form.checkSection')}>
        <Card>
          <CheckMethodFields form={form} />
        </Card>
      </Section>
      <Section title={t('stores.form.paySection')}>
        <Card>
          <WageField form={form} name="defaultWage" label={t('stores.form.defaultWage')} />
          <Field
            form={form}
            name="payday"
            input={NumberInput}
            icon="calendar-outline"
            label={t('stores.form.payday')}
            hint={t('stores.form.paydayHint')}
            unit={t('stores.form.paydayUnit')}
          />
          <ToggleField
            form={form}
            name="fivePlus"
            label={t('stores.form.fivePlus')}
            detail={t('stores.form.fivePlusDetail')}
          />
          {children}
        </Card>
      </Section>
    </>
  );
}
