import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findExcessLineIssues, getItemQuantity } from '#domain/lines.js';
import { formatQuantity } from '#domain/numberFormat.js';
import { getReturnableLines } from '#domain/requests.js';
import { recordReturnSchema } from '#domain/schemas/challans.js';
import { Avatar } from '../../components/Avatar.jsx';
import { ListCard } from '../../components/Card.jsx';
import { FieldLayout } from '../../components/form/FieldFrame.jsx';
import { FormScreen } from '../../components/form/FormLayout.jsx';
import { SuggestedTextField } from '../../components/form/SuggestedTextField.jsx';
import { getLineInputValues } from '../../components/lines/getLineInputValues.js';
import { LineQuantityField } from '../../components/lines/LineQuantityField.jsx';
import { LineRow } from '../../components/lines/LineRow.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useRecordReturn } from '../../services/api/challans.js';
import { useCachedDocument } from '../../services/api/documents.js';
import { useIsOnline } from '../../services/api/syncStatus.js';
import { OrderReference } from '../Logistics/OrderReference.jsx';

/** Lists `returnableLines`. A tap adds one to `form.values.lines` and opens its quantity. */
function ReturnLinesField({ form, returnableLines }) {
  const { t } = useTranslation();
  const { value: lines, error, setValue: setLines } = form.getField('lines');
  const getLineHint = ({ itemId, unit }) =>
    t('returns.returnable', {
      quantity: formatQuantity(getItemQuantity(returnableLines, itemId), unit),
    });

  function renderLine(returnableLine) {
    const { itemId } = returnableLine;
    const lineIndex = lines.findIndex(line => line.itemId === itemId);
    return lineIndex === -1 ? (
      <ListCard key={itemId} isInset>
        <LineRow
          line={returnableLine}
          trailing={<Avatar icon={PlusIcon} size={32} />}
          onPress={() => setLines([...lines, { itemId, qty: '' }])}
        />
      </ListCard>
    ) : (
      <LineQuantityField
        key={itemId}
        form={form}
        lineIndex={lineIndex}
        getHint={getLineHint}
        autoFocus={lines[lineIndex].qty === ''}
      />
    );
  }

  return (
    <TitledSection
      title={t('returns.items')}
      action={{
        label: t('returns.everything'),
        onPress: () => setLines(getLineInputValues(returnableLines)),
      }}
    >
      {returnableLines.map(renderLine)}
      <FieldLayout error={error} />
    </TitledSection>
  );
}

export function ReturnFormScreen({ route }) {
  const { t } = useTranslation();
  const { challanId } = route.params;
  const isOnline = useIsOnline();
  const challan = useCachedDocument('challans', challanId);
  const request = useCachedDocument('deliveryRequests', challan.requestId);
  // Fixed when the form opens: an unconfirmed return that did commit must still pass validation
  // when it is repeated. The server checks against the current quantities.
  const [returnableLines] = useState(() => getReturnableLines(request));
  const form = useOperationForm({
    initialValues: { challanId, lines: [], reason: '' },
    schema: recordReturnSchema,
    getFieldIssues: ({ lines }) =>
      findExcessLineIssues(lines, returnableLines, 'exceedsReturnableQty'),
    onSubmit: useRecordReturn(),
    successText: t('returns.saved'),
  });

  return (
    <FormScreen
      form={form}
      title={t('returns.record')}
      submitLabel={t('returns.save')}
      disabledReason={!isOnline && t('sync.needsConnection.goodsReturn')}
    >
      <OrderReference order={challan} />
      <SuggestedTextField
        form={form}
        name="reason"
        label={t('fields.reason')}
        suggestions={t('returns.reasonSuggestions', { returnObjects: true })}
        enterKeyHint="done"
      />
      <ReturnLinesField form={form} returnableLines={returnableLines} />
    </FormScreen>
  );
}
