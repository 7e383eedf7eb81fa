import { useTranslation } from 'react-i18next';
import { SuggestedTextField } from '../../components/form/SuggestedTextField.jsx';
import { useRecentChallanValues } from './useRecentChallanValues.js';

export function VehicleField(fieldProps) {
  const { t } = useTranslation();
  return (
    <SuggestedTextField
      name="vehicle"
      label={t('fields.vehicle')}
      suggestions={useRecentChallanValues('vehicle')}
      autoCapitalize="characters"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
