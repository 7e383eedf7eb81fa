import ScanIcon from 'lucide-react-native/icons/scan-barcode';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDecimalForInput } from '#domain/numberFormat.js';
import { UNITS } from '#domain/quantity.js';
import { saveStockItemSchema } from '#domain/schemas/stock.js';
import { findDuplicateItemIssues } from '#domain/stock.js';
import { FormScreen } from '../../components/form/FormLayout.jsx';
import { QuantityField } from '../../components/form/QuantityField.jsx';
import { SegmentedField } from '../../components/form/SegmentedField.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { useDocumentIdentity } from '../../hooks/useDocumentIdentity.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useCollection } from '../../services/api/documents.js';
import { useSaveStockItem } from '../../services/api/stockItems.js';

function getInitialContent(item) {
  return {
    code: item?.code ?? '',
    barcode: item?.barcode ?? '',
    description: item?.description ?? '',
    widthCm: item ? String(item.widthCm) : '',
    colour: item?.colour ?? '',
    unit: item?.unit ?? 'm',
    reorderLevel: item ? formatDecimalForInput(item.reorderLevel) : '0',
  };
}

/** Route parameters: `itemId` to edit, and a scanned `barcode`. */
export function ItemFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { itemId, barcode: scannedBarcode } = route.params;
  const { documents: items, getDocument } = useCollection('stockItems');
  const item = getDocument(itemId);
  const isUnitLocked = item?.movementCount > 0;
  const form = useOperationForm({
    initialValues: { ...useDocumentIdentity(item), ...getInitialContent(item) },
    schema: saveStockItemSchema,
    getFieldIssues: payload => findDuplicateItemIssues(payload, items),
    onSubmit: useSaveStockItem(),
    successText: t('stock.itemSaved'),
    onSaved: ({ id }) =>
      itemId
        ? navigation.goBack()
        : navigation.replace('ItemDetail', { itemId: id }),
  });

  const applyScannedBarcode = useEffectEvent(barcode =>
    form.setValue('barcode', barcode),
  );
  useEffect(() => {
    if (scannedBarcode) {
      applyScannedBarcode(scannedBarcode);
      navigation.setParams({ barcode: undefined });
    }
  }, [navigation, scannedBarcode]);

  return (
    <FormScreen
      form={form}
      title={t(itemId ? 'stock.editItem' : 'stock.newItem')}
      submitLabel={t('stock.saveItem')}
    >
      <TextField
        form={form}
        name="code"
        label={t('fields.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="description"
        label={t('fields.description')}
      />
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <TextField
            form={form}
            name="widthCm"
            label={t('fields.widthCm')}
            inputMode="numeric"
            suffix="cm"
          />
        </Column>
        <Column isFlexible>
          <TextField
            form={form}
            name="colour"
            label={t('fields.colour')}
            autoCapitalize="words"
          />
        </Column>
      </Row>
      <SegmentedField
        form={form}
        name="unit"
        label={t('fields.unit')}
        hint={isUnitLocked && t('validation.unitLocked', { unit: item.unit })}
        options={(isUnitLocked ? [item.unit] : UNITS).map(unit => ({
          value: unit,
          label: t(`options.${unit}`),
        }))}
      />
      <QuantityField
        form={form}
        name="reorderLevel"
        label={t('fields.reorderLevel')}
        unit={form.values.unit}
        hint={t('stock.reorderHint')}
        selectTextOnFocus
      />
      <TextField
        form={form}
        name="barcode"
        label={t('fields.barcode')}
        placeholder={t('common.optional')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        trailing={
          <IconButton
            icon={ScanIcon}
            label={t('scanner.scanBarcode')}
            variant="tonal"
            size={36}
            onPress={() => navigation.navigate('BarcodeCapture')}
          />
        }
      />
    </FormScreen>
  );
}
