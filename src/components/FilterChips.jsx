import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from './Chip.jsx';

/** `listFilter` comes from useListFilter. A chip that matches no record is hidden. */
export function FilterChips({ listFilter }) {
  const { t } = useTranslation();
  const {
    options,
    selectedKey,
    selectFilter,
    routeFilter,
    records,
    clearFilter,
  } = listFilter;

  if (routeFilter) {
    return (
      <ChipRow>
        <Chip
          label={routeFilter.label}
          aria-label={t('common.removeFilter', { label: routeFilter.label })}
          count={records.length}
          trailingIcon={XIcon}
          isSelected
          onPress={clearFilter}
        />
      </ChipRow>
    );
  }
  if (options.every(option => option.records.length === 0)) {
    return null;
  }
  return (
    <ChipRow>
      {options
        .filter(
          (option, index) =>
            index === 0 ||
            option.records.length > 0 ||
            option.key === selectedKey,
        )
        .map(option => (
          <Chip
            key={option.key}
            label={t(option.labelKey)}
            count={option.records.length}
            isSelected={option.key === selectedKey}
            onPress={() => selectFilter(option.key)}
          />
        ))}
    </ChipRow>
  );
}
