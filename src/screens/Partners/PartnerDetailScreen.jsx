import { useNavigation } from '@react-navigation/native';
import ArrowRightLeftIcon from 'lucide-react-native/icons/arrow-right-left';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.jsx';
import { Avatar } from '../../components/Avatar.jsx';
import { Button } from '../../components/Button.jsx';
import { Card, Divider } from '../../components/Card.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { OperationNotices } from '../../components/feedback/OperationNotices.jsx';
import { OwnerNotice } from '../../components/feedback/OwnerNotice.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { ActionBar } from '../../components/layout/ActionBar.jsx';
import { DocumentLoader } from '../../components/layout/DocumentLoader.jsx';
import { ScreenContent } from '../../components/layout/ScreenContent.jsx';
import { ScreenHeader } from '../../components/layout/ScreenHeader.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { RecordBadge } from '../../components/RecordBadge.jsx';
import { RecordTitle } from '../../components/RecordSummary.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useOperationAction } from '../../hooks/useOperationAction.js';
import { useUserName } from '../../services/api/users.js';
import { getCountryName } from '../../utils/countryNames.js';
import { ContactSection } from './ContactSection.jsx';
import { DeletePartnerButton } from './DeletePartnerButton.jsx';
import { LinkedBrandSection } from './LinkedBrandSection.jsx';
import { RecentActivity } from './RecentActivity.jsx';

function PartnerSummary({ partner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={partner.name} tone="primary" size={56} />
        <Column isFlexible>
          <RecordTitle title={partner.name} />
          <Row isWrapping>
            <AppText variant="bodySmall" color="textTertiary">
              {getCountryName(partner.country)}
            </AppText>
            {partner.syncStatus && <RecordBadge status={partner.syncStatus} />}
          </Row>
        </Column>
      </Row>
      <Divider />
      <DetailRow
        label={t('fields.paymentTerms')}
        value={partner.paymentTerms}
      />
      <DetailRow
        label={t('partners.owner')}
        value={useUserName(partner.ownerId)}
      />
      {isAllowed('transferPartner') && (
        <Button
          label={t('partners.transfer.action')}
          icon={ArrowRightLeftIcon}
          variant="tonal"
          isCompact
          onPress={() =>
            navigation.navigate('PartnerTransfer', { partnerId: partner.id })
          }
        />
      )}
    </Card>
  );
}

function PartnerShortcuts({ partner, error }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  const isRequestAllowed =
    partner.type === 'customer' && isAllowed('writeRequest');
  return (
    <ActionBar error={error}>
      {isAllowed('writeSalesRecord') && (
        <Button
          label={t('visits.plan')}
          icon={MapPinIcon}
          variant={isRequestAllowed ? 'outline' : 'primary'}
          flex={1}
          onPress={() =>
            navigation.navigate('VisitForm', { partnerId: partner.id })
          }
        />
      )}
      {isRequestAllowed && (
        <Button
          label={t('requests.newRequest')}
          icon={PlusIcon}
          flex={2}
          onPress={() =>
            navigation.navigate('RequestForm', { customerId: partner.id })
          }
        />
      )}
    </ActionBar>
  );
}

function PartnerDetail({ partner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  const isOwner = isAllowed('writeSalesRecord', partner);
  const deletion = useOperationAction();
  const partnerId = partner.id;
  return (
    <>
      <ScreenHeader
        title={t(`options.${partner.type}`)}
        actions={
          isOwner && (
            <IconButton
              icon={PencilIcon}
              label={t(`partners.edit.${partner.type}`)}
              onPress={() => navigation.navigate('PartnerForm', { partnerId })}
            />
          )
        }
      />
      <ScreenContent>
        <OperationNotices documentPath={`partners/${partnerId}`} />
        <PartnerSummary partner={partner} />
        {!isOwner && <OwnerNotice ownerId={partner.ownerId} />}
        <ContactSection partnerId={partnerId} />
        {isAllowed('readMarket') && (
          <LinkedBrandSection partnerId={partnerId} />
        )}
        <RecentActivity partner={partner} />
        {isOwner && (
          <DeletePartnerButton partner={partner} operationAction={deletion} />
        )}
      </ScreenContent>
      <PartnerShortcuts partner={partner} error={deletion.error} />
    </>
  );
}

export function PartnerDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collectionName="partners"
      id={route.params.partnerId}
      title={t('fields.partnerId')}
    >
      {partner => <PartnerDetail partner={partner} />}
    </DocumentLoader>
  );
}
