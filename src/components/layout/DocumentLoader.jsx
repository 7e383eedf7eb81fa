import { useIsFocused, useNavigation } from '@react-navigation/native';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDocument } from '../../services/api/documents.js';
import { createThemedStyles } from '../../theme/index.js';
import { EmptyState, LoadFailure } from '../feedback/EmptyState.jsx';
import { ListSkeleton } from '../feedback/ListSkeleton.jsx';
import { ScreenContent } from './ScreenContent.jsx';
import { ScreenHeader } from './ScreenHeader.jsx';

/** Renders `children(document)`, or a screen titled `title` in its loading, failed or deleted state. */
export function DocumentLoader({ collectionName, id, title, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { document, isLoading, error, reloadDocument } = useDocument(
    collectionName,
    id,
  );
  const isFocused = useIsFocused();
  const [lastDocument, setLastDocument] = useState(document);
  if (document && document !== lastDocument) {
    setLastDocument(document);
  }

  // A deleted document leaves the cache before its screen has closed.
  const isRetained = lastDocument?.id === id && (isLoading || !isFocused);
  if (document || isRetained) {
    return children(document ?? lastDocument);
  }
  return (
    <View style={styles.screen}>
      <ScreenHeader title={title} />
      <ScreenContent>
        {isLoading && <ListSkeleton rowCount={4} />}
        {error && <LoadFailure error={error} onRetry={reloadDocument} />}
        {!isLoading && !error && (
          <EmptyState
            icon={TrashIcon}
            tone="neutral"
            title={t('common.deletedTitle')}
            message={t('common.deletedMessage')}
            action={{ label: t('common.goBack'), onPress: navigation.goBack }}
          />
        )}
      </ScreenContent>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
