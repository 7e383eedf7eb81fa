import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip.jsx';
import { OptionSheet } from '../../components/form/OptionSheet.jsx';
import { useCurrentUser } from '../../services/api/session.js';
import { useSalesPersonOptions } from '../Partners/useSalesPersonOptions.jsx';

/** Chooses whose visits a manager sees. A null `ownerId` is everyone. */
export function PersonFilter({ ownerId, onChange }) {
  const { t } = useTranslation();
  const currentUserId = useCurrentUser().id;
  const colleagueOptions = useSalesPersonOptions(
    user => user.id !== currentUserId,
  );
  const colleague = colleagueOptions.options.find(user => user.id === ownerId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ChipRow>
        <Chip
          label={t('visits.people.everyone')}
          isSelected={ownerId === null}
          onPress={() => onChange(null)}
        />
        <Chip
          label={t('visits.people.mine')}
          isSelected={ownerId === currentUserId}
          onPress={() => onChange(currentUserId)}
        />
        <Chip
          label={colleague?.name ?? t('salesPeople.choose')}
          trailingIcon={ChevronDownIcon}
          isSelected={Boolean(colleague)}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && (
        <OptionSheet
          title={t('salesPeople.choose')}
          selectedId={ownerId}
          onSelect={user => onChange(user.id)}
          onClose={() => setIsSheetOpen(false)}
          {...colleagueOptions}
        />
      )}
    </>
  );
}
