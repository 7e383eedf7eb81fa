import SendIcon from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { saveRequestSchema } from '#domain/schemas/requests.js';
import { addDays } from '#domain/time.js';
import { Button } from '../../components/Button.jsx';
import { announceMessage } from '../../components/feedback/toasts.js';
import { DateField } from '../../components/form/DateField.jsx';
import { FormScreen } from '../../components/form/FormLayout.jsx';
import { PartnerField } from '../../components/form/PartnerField.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { getLineInputValues } from '../../components/lines/getLineInputValues.js';
import { LinesField } from '../../components/lines/LinesField.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useDocumentIdentity } from '../../hooks/useDocumentIdentity.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import {
  useSaveRequest,
  useSubmitRequest,
} from '../../services/api/deliveryRequests.js';
import { useCollection } from '../../services/api/documents.js';
import { describeError } from '../../utils/describeError.js';

/** Route parameters: `requestId` to edit a draft, `sourceRequestId` to copy a request, or `customerId`. */
export function RequestFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { requestId, sourceRequestId, customerId } = route.params;
  const { today } = useCalendar();
  const { documents: requests, getDocument } =
    useCollection('deliveryRequests');
  const saveRequest = useSaveRequest();
  const submitRequest = useSubmitRequest();
  const request = getDocument(requestId);
  const sourceRequest = request ?? getDocument(sourceRequestId);
  const getLastAddress = partnerId =>
    requests.find(candidate => candidate.customerId === partnerId)?.address ??
    '';

  async function saveAndSubmit(payload, { name }) {
    const saveOutcome = await saveRequest(payload);
    if (name === 'saveDraft' || saveOutcome.status === 'conflict') {
      return saveOutcome;
    }
    try {
      return await submitRequest({ requestId: payload.id });
    } catch (error) {
      // The draft is saved and `baseVersion` is now stale, so the form must close.
      announceMessage(
        t('requests.savedNotSubmitted', { reason: describeError(error) }),
        'critical',
      );
      return { status: 'refused' };
    }
  }

  const form = useOperationForm({
    initialValues: {
      ...useDocumentIdentity(request),
      customerId: sourceRequest?.customerId ?? customerId ?? '',
      lines: getLineInputValues(sourceRequest?.lines ?? []),
      requestedDate: request?.requestedDate ?? addDays(today, 1),
      address:
        sourceRequest?.address ??
        (customerId ? getLastAddress(customerId) : ''),
      customerReference: request?.customerReference ?? '',
    },
    schema: saveRequestSchema,
    onSubmit: saveAndSubmit,
    successText: t('requests.submitted'),
    onSaved: ({ id }) =>
      requestId
        ? navigation.goBack()
        : navigation.replace('RequestDetail', { requestId: id }),
  });

  // An address that the user typed is never replaced.
  function suggestAddress(customer) {
    const { address, customerId: previousCustomerId } = form.values;
    if (address === '' || address === getLastAddress(previousCustomerId)) {
      form.setValue('address', getLastAddress(customer.id));
    }
  }

  return (
    <FormScreen
      form={form}
      title={t(requestId ? 'requests.editRequest' : 'requests.newRequest')}
      submitLabel={t('requests.submit')}
      submitIcon={SendIcon}
      secondaryAction={
        <Button
          label={t('requests.saveDraft')}
          variant="outline"
          flex={1}
          isBusy={form.runningAction === 'saveDraft'}
          onPress={() =>
            form.submitForm({
              name: 'saveDraft',
              successText: t('requests.draftSaved'),
            })
          }
        />
      }
    >
      <PartnerField
        form={form}
        name="customerId"
        isCustomerOnly
        onSelect={suggestAddress}
      />
      <LinesField form={form} />
      <DateField
        form={form}
        name="requestedDate"
        label={t('fields.requestedDate')}
        minDate={today}
      />
      <TextField
        form={form}
        name="address"
        label={t('fields.address')}
        autoComplete="street-address"
        multiline
      />
      <TextField
        form={form}
        name="customerReference"
        label={t('fields.customerReference')}
        placeholder={t('requests.referencePlaceholder')}
        autoCapitalize="characters"
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
