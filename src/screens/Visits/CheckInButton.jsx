import { useNavigation } from '@react-navigation/native';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';

export function CheckInButton({ visitId, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('visits.checkIn.action')}
      icon={MapPinIcon}
      onPress={() => navigation.navigate('CheckInForm', { visitId })}
      {...buttonProps}
    />
  );
}
