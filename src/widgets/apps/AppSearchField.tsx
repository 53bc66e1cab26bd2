import SearchIcon from 'lucide-static/icons/search.svg';
import XIcon from 'lucide-static/icons/x.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useColors } from '../../shared/theme/useColors';
import { Icon } from '../../shared/ui/Icon';
import { IconButton } from '../../shared/ui/IconButton';
import { TextField } from '../../shared/ui/TextField';

type AppSearchFieldProps = { query: string; onChange: (query: string) => void };

export const AppSearchField = ({
  query,
  onChange,
}: AppSearchFieldProps): ReactElement => {
  const { t } = useTranslation('apps');
  const colors = useColors();

  return (
    <TextField
      label={t('search')}
      placeholder={t('search')}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <Icon source={SearchIcon} color={colors.textSecondary} size={20} />
      }
      trailing={
        query !== '' && (
          <IconButton
            icon={XIcon}
            label={t('clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
};
