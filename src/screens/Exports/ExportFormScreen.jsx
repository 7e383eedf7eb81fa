import { useTranslation } from 'react-i18next';
import { saveExportSchema } from '#domain/schemas/exports.js';
import { addDays } from '#domain/time.js';
import { Notice } from '../../components/feedback/Notice.jsx';
import { CountryField } from '../../components/form/CountryField.jsx';
import { DateField } from '../../components/form/DateField.jsx';
import { FormScreen } from '../../components/form/FormLayout.jsx';
import { PartnerField } from '../../components/form/PartnerField.jsx';
import { getLineInputValues } from '../../components/lines/getLineInputValues.js';
import { LinesField } from '../../components/lines/LinesField.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useDocumentIdentity } from '../../hooks/useDocumentIdentity.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useCachedDocument } from '../../services/api/documents.js';
import { useSaveExport } from '../../services/api/exports.js';

const DEFAULT_LEAD_TIME_DAYS = 7;

/** The route parameter `exportId` edits an export; without it the form creates one. */
export function ExportFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { exportId } = route.params;
  const { today } = useCalendar();
  const exportOrder = useCachedDocument('exports', exportId);
  const form = useOperationForm({
    initialValues: {
      ...useDocumentIdentity(exportOrder),
      customerId: exportOrder?.customerId ?? '',
      destination: exportOrder?.destination ?? '',
      lines: getLineInputValues(exportOrder?.lines ?? []),
      shipDate: exportOrder?.shipDate ?? addDays(today, DEFAULT_LEAD_TIME_DAYS),
    },
    schema: saveExportSchema,
    onSubmit: useSaveExport(),
    successText: t('exports.saved'),
    onSaved: ({ id }) => navigation.popTo('ExportDetail', { exportId: id }),
  });
  const selectedCustomer = useCachedDocument(
    'partners',
    form.values.customerId,
  );

  // A destination that the user chose is never replaced.
  function suggestDestination(customer) {
    if (['', selectedCustomer?.country].includes(form.values.destination)) {
      form.setValue('destination', customer.country);
    }
  }

  return (
    <FormScreen
      form={form}
      title={t(exportId ? 'exports.editExport' : 'exports.newExport')}
      submitLabel={t('exports.save')}
    >
      {Boolean(exportOrder?.latestQcRecordId) && (
        <Notice tone="warning" title={t('exports.editVoidsQc')} />
      )}
      <PartnerField
        form={form}
        name="customerId"
        isCustomerOnly
        onSelect={suggestDestination}
      />
      <CountryField
        form={form}
        name="destination"
        label={t('fields.destination')}
      />
      <DateField
        form={form}
        name="shipDate"
        label={t('fields.shipDate')}
        minDate={today}
      />
      <LinesField form={form} />
    </FormScreen>
  );
}
