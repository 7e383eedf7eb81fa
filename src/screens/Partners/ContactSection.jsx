import { useNavigation } from '@react-navigation/native';
import MailIcon from 'lucide-react-native/icons/mail';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.jsx';
import { ListCard } from '../../components/Card.jsx';
import { EmptySection } from '../../components/feedback/EmptyState.jsx';
import { announceMessage } from '../../components/feedback/toasts.js';
import { IconButton } from '../../components/IconButton.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { LoadingState } from '../../components/RecordList.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useServices } from '../../hooks/useServices.js';
import { useCollection } from '../../services/api/documents.js';
import { useLinkedDocuments } from '../../services/api/ownedDocuments.js';
import { useUserName } from '../../services/api/users.js';
import { joinLines } from '../../utils/joinDetails.js';
import {
  formatPhoneNumber,
  getCallUrl,
  getEmailUrl,
} from './contactAddresses.js';

function AddressButton({ address, url, ...buttonProps }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const openAddress = () =>
    device
      .openUrl(url)
      .catch(() =>
        announceMessage(t('contacts.openFailed', { address }), 'critical'),
      );
  return (
    <IconButton
      variant="tonal"
      size={40}
      onPress={openAddress}
      {...buttonProps}
    />
  );
}

// The buttons are beside the pressable row, because a screen reader cannot reach nested buttons.
function ContactRow({ contact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useAuthorization()('writeSalesRecord', contact);
  const userName = useUserName(contact.ownerId);
  const { id: contactId, partnerId, name, phone, email } = contact;
  const openForm = () =>
    navigation.navigate('ContactForm', { partnerId, contactId });
  return (
    <Row>
      <Column isFlexible>
        <ListItem
          title={name}
          subtitle={joinLines(
            formatPhoneNumber(phone) || email,
            contact.designation,
          )}
          status={contact.syncStatus}
          onPress={isOwner ? openForm : undefined}
        >
          {!isOwner && (
            <AppText variant="caption" color="textTertiary">
              {t('contacts.addedBy', { userName })}
            </AppText>
          )}
        </ListItem>
      </Column>
      {phone && (
        <AddressButton
          icon={PhoneIcon}
          label={t('contacts.call', { name })}
          address={phone}
          url={getCallUrl(phone)}
        />
      )}
      {email && (
        <AddressButton
          icon={MailIcon}
          label={t('contacts.email', { name })}
          address={email}
          url={getEmailUrl(email)}
        />
      )}
    </Row>
  );
}

function ContactList({ partnerId }) {
  const { t } = useTranslation();
  const { isLoading } = useCollection('contacts');
  const contacts = useLinkedDocuments('contacts', 'partnerId', partnerId);
  if (isLoading) {
    return <LoadingState rowCount={1} />;
  }
  if (contacts.length === 0) {
    return <EmptySection message={t('contacts.empty')} />;
  }
  return (
    <ListCard>
      {contacts.map(contact => (
        <ContactRow key={contact.id} contact={contact} />
      ))}
    </ListCard>
  );
}

export function ContactSection({ partnerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  const addAction = isAllowed('writeSalesRecord') && {
    label: t('contacts.add'),
    onPress: () => navigation.navigate('ContactForm', { partnerId }),
  };
  return (
    <TitledSection title={t('contacts.title')} action={addAction}>
      <ContactList partnerId={partnerId} />
    </TitledSection>
  );
}
