import UsersIcon from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { isActionAllowed } from '#domain/permissions.js';
import { Avatar } from '../../components/Avatar.jsx';
import { useCollection } from '../../services/api/documents.js';
import { createSearchIndex } from '../../utils/createSearchIndex.js';

const searchUsers = createSearchIndex(user => user.name);

/** Returns the OptionSheet props for the sales staff and managers who satisfy `matchesUser`. */
export function useSalesPersonOptions(matchesUser) {
  const { t } = useTranslation();
  const { documents: users, isLoading } = useCollection('users');
  return {
    options: users.filter(
      user => isActionAllowed(user, 'writeSalesRecord') && matchesUser(user),
    ),
    isLoading,
    searchPlaceholder: t('pickers.searchByName'),
    searchOptions: searchUsers,
    describeOption: ({ name, role }) => ({
      title: name,
      subtitle: t(`roles.${role}`),
      leading: <Avatar name={name} />,
    }),
    emptyState: {
      icon: UsersIcon,
      title: t('salesPeople.emptyTitle'),
      message: t('salesPeople.emptyMessage'),
    },
  };
}
