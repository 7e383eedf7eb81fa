import { useTranslation } from 'react-i18next';
import { isExportTransitionAllowed } from '#domain/exports.js';
import { MAX_PHOTO_COUNT } from '#domain/limits.js';
import { areLinesEqual } from '#domain/lines.js';
import { ListCard } from '../../components/Card.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { FormScreen } from '../../components/form/FormLayout.jsx';
import { DocumentLoader } from '../../components/layout/DocumentLoader.jsx';
import { ScreenHeader } from '../../components/layout/ScreenHeader.jsx';
import { Column } from '../../components/layout/Stack.jsx';
import { LineRow } from '../../components/lines/LineRow.jsx';
import { PhotoGrid } from '../../components/photos/PhotoGrid.jsx';
import { PhotoSourceButtons } from '../../components/photos/PhotoSourceButtons.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useCollection } from '../../services/api/documents.js';
import { getCountryName } from '../../utils/countryNames.js';
import { OrderReference } from '../Logistics/OrderReference.jsx';
import { QcCheckField } from './QcCheckField.jsx';
import { ChangedLinesNotice, RestoredDraftNotice } from './QcFormNotices.jsx';
import { useQcDrafts } from './useQcDrafts.js';
import { useQcForm } from './useQcForm.js';

function CheckSection({ form, lines }) {
  const { t } = useTranslation();
  const { getDocument: getItem } = useCollection('stockItems');
  const { checks } = form.values;
  const widths = lines.flatMap(line => getItem(line.itemId)?.widthCm ?? []);
  const nominalWidths = [...new Set(widths)].join(' / ');
  return (
    <TitledSection
      title={t('qc.checksTitle')}
      caption={t('qc.answeredCount', {
        count: checks.filter(check => check.pass !== null).length,
        maxCount: checks.length,
      })}
    >
      <Column gap="lg">
        {checks.map((check, checkIndex) => (
          <QcCheckField
            key={check.name}
            form={form}
            checkIndex={checkIndex}
            nominalWidths={nominalWidths}
          />
        ))}
      </Column>
    </TitledSection>
  );
}

function PhotoSection({ form }) {
  const { t } = useTranslation();
  const photoCount = form.photos.length;
  return (
    <TitledSection
      title={t('qc.photos.title')}
      caption={t('lines.countOfMax', {
        count: photoCount,
        maxCount: MAX_PHOTO_COUNT,
      })}
    >
      <PhotoGrid
        draftPhotos={form.photos}
        onRemove={form.runningAction ? null : form.removePhoto}
      />
      {photoCount < MAX_PHOTO_COUNT ? (
        <PhotoSourceButtons onPhoto={form.addPhoto} />
      ) : (
        <Notice tone="neutral" title={t('qc.photos.limitReached')} />
      )}
    </TitledSection>
  );
}

function QcForm({ exportOrder }) {
  const { t } = useTranslation();
  const form = useQcForm(exportOrder);
  const { lines, destination } = exportOrder;
  const hasChangedLines = !areLinesEqual(form.values.inspectedLines, lines);

  function getDisabledReason() {
    if (!isExportTransitionAllowed(exportOrder, 'inspect')) {
      return t('qc.exportClosed');
    }
    if (hasChangedLines) {
      return t('qc.changedLines.hint');
    }
    const unansweredCheck = form.values.checks.find(
      check => check.pass === null,
    );
    return (
      unansweredCheck &&
      t('qc.unanswered', {
        label: t(`qc.checks.${unansweredCheck.name}.label`),
      })
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('qc.title')}
      submitLabel={t('qc.submit')}
      disabledReason={getDisabledReason()}
    >
      <OrderReference
        order={exportOrder}
        detail={getCountryName(destination)}
      />
      {form.isRestored && <RestoredDraftNotice form={form} />}
      {form.storageError && (
        <Notice tone="warning" title={t('qc.draft.storageFailed')} />
      )}
      {hasChangedLines && (
        <ChangedLinesNotice
          lines={lines}
          onConfirm={() => form.setValue('inspectedLines', lines)}
        />
      )}
      <CheckSection form={form} lines={lines} />
      <PhotoSection form={form} />
      <TitledSection title={t('qc.linesTitle')}>
        <ListCard isInset>
          {lines.map(line => (
            <LineRow key={line.itemId} line={line} />
          ))}
        </ListCard>
      </TitledSection>
    </FormScreen>
  );
}

export function QcFormScreen({ route }) {
  const { t } = useTranslation();
  const { isLoading } = useQcDrafts();
  const title = t('qc.title');
  return isLoading ? (
    <ScreenHeader title={title} />
  ) : (
    <DocumentLoader
      collectionName="exports"
      id={route.params.exportId}
      title={title}
    >
      {exportOrder => <QcForm exportOrder={exportOrder} />}
    </DocumentLoader>
  );
}
