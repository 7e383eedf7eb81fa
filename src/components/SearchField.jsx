import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, RADII, SPACING } from '../theme/index.js';
import { BaseTextInput } from './form/BaseTextInput.jsx';
import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';
import { Row } from './layout/Stack.jsx';

const MAX_QUERY_LENGTH = 200;

/** `search` comes from useSearch. `children` are the buttons beside the field. */
export function SearchField({ search, placeholder, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row>
      <Row isFlexible style={styles.field}>
        <Icon icon={SearchIcon} color="textTertiary" />
        <BaseTextInput
          role="searchbox"
          aria-label={placeholder}
          placeholder={placeholder}
          value={search.query}
          onChangeText={search.setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
        {search.query !== '' && (
          <IconButton
            icon={XIcon}
            label={t('common.clearSearchField')}
            size={36}
            onPress={() => search.setQuery('')}
          />
        )}
      </Row>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
