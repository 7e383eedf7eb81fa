import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { findExcessLineIssues, getItemQuantity } from '#domain/lines.js';
import { formatQuantity } from '#domain/numberFormat.js';
import { saveChallanSchema } from '#domain/schemas/challans.js';
import { Button } from '../../components/Button.jsx';
import { FormScreen } from '../../components/form/FormLayout.jsx';
import { SuggestedTextField } from '../../components/form/SuggestedTextField.jsx';
import { getLineInputValues } from '../../components/lines/getLineInputValues.js';
import { LineQuantityField } from '../../components/lines/LineQuantityField.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useDocumentIdentity } from '../../hooks/useDocumentIdentity.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useSaveChallan } from '../../services/api/challans.js';
import { useCachedDocument } from '../../services/api/documents.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { OrderReference } from '../Logistics/OrderReference.jsx';
import { useRecentChallanValues } from './useRecentChallanValues.js';
import { VehicleField } from './VehicleField.jsx';

/** Route parameters: `requestId`, and `challanId` to edit a draft. */
export function ChallanFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { requestId, challanId } = route.params;
  const request = useCachedDocument('deliveryRequests', requestId);
  const challan = useCachedDocument('challans', challanId);
  const driverSuggestions = useRecentChallanValues('driver');
  const form = useOperationForm({
    initialValues: {
      ...useDocumentIdentity(challan),
      requestId,
      lines: getLineInputValues((challan ?? request).lines),
      vehicle: (challan ?? request).vehicle ?? '',
      driver: challan?.driver ?? '',
    },
    schema: saveChallanSchema,
    getFieldIssues: ({ lines }) =>
      findExcessLineIssues(lines, request.lines, 'exceedsRequestedQty'),
    onSubmit: useSaveChallan(),
    successText: t('challans.saved'),
    onSaved: ({ id }) =>
      challanId
        ? navigation.goBack()
        : navigation.replace('ChallanDetail', { challanId: id }),
  });
  const { lines } = form.values;
  const omittedLines = request.lines.filter(
    ({ itemId }) => !lines.some(line => line.itemId === itemId),
  );

  function getLineHint({ itemId, availableQty, unit }) {
    return joinDetails(
      t('challans.requested', {
        quantity: formatQuantity(getItemQuantity(request.lines, itemId), unit),
      }),
      availableQty &&
        t('lines.available', { quantity: formatQuantity(availableQty, unit) }),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(challanId ? 'challans.edit' : 'challans.newChallan')}
      submitLabel={t('challans.save')}
    >
      <OrderReference order={request} />
      <VehicleField form={form} />
      <SuggestedTextField
        form={form}
        name="driver"
        label={t('fields.driver')}
        suggestions={driverSuggestions}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <TitledSection
        title={t('challans.itemsToDispatch')}
        caption={t('lines.count', { count: lines.length })}
      >
        {lines.map((line, lineIndex) => (
          <LineQuantityField
            key={line.itemId}
            form={form}
            lineIndex={lineIndex}
            getHint={getLineHint}
            isRemovable={lines.length > 1}
          />
        ))}
        {omittedLines.length > 0 && (
          <Button
            label={t('challans.restoreLines', { count: omittedLines.length })}
            icon={PlusIcon}
            variant="tonal"
            onPress={() =>
              form.setValue('lines', [
                ...lines,
                ...getLineInputValues(omittedLines),
              ])
            }
          />
        )}
      </TitledSection>
    </FormScreen>
  );
}
