import CheckIcon from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useSearch } from '../../hooks/useSearch.js';
import { createThemedStyles, SPACING } from '../../theme/index.js';
import { Icon } from '../Icon.jsx';
import { ModalSheet } from '../layout/BottomSheet.jsx';
import { ListItem } from '../ListItem.jsx';
import { RecordList } from '../RecordList.jsx';
import { SearchField } from '../SearchField.jsx';

/**
 * A searchable sheet of `options`, which have an `id`. `searchOptions` comes from
 * createSearchIndex, and `describeOption(option)` returns the props of its ListItem.
 */
export function OptionSheet({
  title,
  searchPlaceholder,
  options,
  searchOptions,
  describeOption,
  selectedId,
  isLoading,
  emptyState,
  onSelect,
  onClose,
}) {
  const styles = useStyles();
  const search = useSearch(options, searchOptions);

  function renderOption({ item: option }) {
    return (
      <ListItem
        isCard
        trailing={
          option.id === selectedId && <Icon icon={CheckIcon} color="textLink" />
        }
        onPress={() => {
          onClose();
          onSelect(option);
        }}
        {...describeOption(option)}
      />
    );
  }

  return (
    <ModalSheet title={title} isFullHeight onClose={onClose}>
      <View style={styles.search}>
        <SearchField search={search} placeholder={searchPlaceholder} />
      </View>
      <View style={styles.list}>
        <RecordList
          records={search.results}
          renderItem={renderOption}
          search={search}
          isLoading={isLoading}
          emptyState={emptyState}
        />
      </View>
    </ModalSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  list: { flex: 1, backgroundColor: colors.background },
}));
