import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar.jsx';
import { ListCard } from '../../components/Card.jsx';
import { EmptySection } from '../../components/feedback/EmptyState.jsx';
import { ErrorNotice } from '../../components/feedback/ErrorNotice.jsx';
import { OptionSheet } from '../../components/form/OptionSheet.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useOperationAction } from '../../hooks/useOperationAction.js';
import { useSaveMarketEntity } from '../../services/api/marketEntities.js';
import { useLinkedDocuments } from '../../services/api/ownedDocuments.js';
import { createSearchIndex } from '../../utils/createSearchIndex.js';
import { MarketEntityRow } from '../Market/MarketEntityRow.jsx';

const NEW_BRAND_ID = 'new';

const searchBrands = createSearchIndex(brand => brand.name);

function describeBrand({ id, name }) {
  return {
    title: name,
    leading: <Avatar icon={id === NEW_BRAND_ID ? PlusIcon : TagIcon} />,
  };
}

/** Offers a new brand, and the user's own brands that have no partner. */
function BrandSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const isAllowed = useAuthorization();
  const brands = useLinkedDocuments('marketEntities', 'partnerId', null).filter(
    entity => entity.kind === 'brand' && isAllowed('writeSalesRecord', entity),
  );
  return (
    <OptionSheet
      title={t('partners.brands.link')}
      searchPlaceholder={t('pickers.searchByName')}
      options={[{ id: NEW_BRAND_ID, name: t('market.new.brand') }, ...brands]}
      searchOptions={searchBrands}
      describeOption={describeBrand}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

export function LinkedBrandSection({ partnerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entities = useLinkedDocuments('marketEntities', 'partnerId', partnerId);
  const saveMarketEntity = useSaveMarketEntity();
  const { runOperation, error } = useOperationAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function linkBrand({ id, contentVersion: baseVersion, kind, name }) {
    if (id === NEW_BRAND_ID) {
      navigation.navigate('MarketEntityForm', { partnerId });
    } else {
      runOperation(
        'link',
        () => saveMarketEntity({ id, baseVersion, kind, name, partnerId }),
        t('partners.brands.linked'),
      );
    }
  }

  return (
    <TitledSection
      title={t('partners.brands.title')}
      action={{
        label: t('partners.brands.link'),
        onPress: () => setIsSheetOpen(true),
      }}
    >
      <ErrorNotice error={error} />
      {entities.length === 0 ? (
        <EmptySection message={t('partners.brands.empty')} />
      ) : (
        <ListCard>
          {entities.map(entity => (
            <MarketEntityRow key={entity.id} entity={entity} />
          ))}
        </ListCard>
      )}
      {isSheetOpen && (
        <BrandSheet
          onSelect={linkBrand}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </TitledSection>
  );
}
