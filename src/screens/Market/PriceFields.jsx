import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CURRENCIES } from '#domain/prices.js';
import { DateField } from '../../components/form/DateField.jsx';
import { QuantityField } from '../../components/form/QuantityField.jsx';
import { SelectField } from '../../components/form/SelectField.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { createSearchIndex } from '../../utils/createSearchIndex.js';

const searchCurrencies = createSearchIndex(({ id, name }) => `${id} ${name}`);

function describeCurrency({ id, name }) {
  return { title: id, subtitle: name };
}

/** `pathPrefix` locates the price in the form's values. `amountProps` go to the amount's input. */
export function PriceFields({ form, pathPrefix = '', ...amountProps }) {
  const { t } = useTranslation();
  const { today } = useCalendar();
  return (
    <>
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <QuantityField
            form={form}
            name={`${pathPrefix}pricePerMetre`}
            label={t('fields.pricePerMetre')}
            enterKeyHint="done"
            {...amountProps}
          />
        </Column>
        <Column style={styles.currency}>
          <SelectField
            form={form}
            name={`${pathPrefix}currency`}
            label={t('fields.currency')}
            searchPlaceholder={t('prices.searchCurrencies')}
            options={CURRENCIES.map(id => ({
              id,
              name: t(`currencies.${id}`),
            }))}
            searchOptions={searchCurrencies}
            describeOption={describeCurrency}
          />
        </Column>
      </Row>
      <DateField
        form={form}
        name={`${pathPrefix}observedOn`}
        label={t('fields.observedOn')}
        maxDate={today}
      />
    </>
  );
}

const styles = StyleSheet.create({
  currency: { width: 112 },
});
