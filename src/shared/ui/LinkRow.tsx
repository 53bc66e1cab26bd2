import ChevronRightIcon from 'lucide-static/icons/chevron-right.svg';
import type { ReactElement } from 'react';

import { useColors } from '../theme/useColors';
import { Icon, type IconSource } from './Icon';
import { IconBadge } from './IconBadge';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

type LinkRowProps = Pick<
  ListRowProps,
  'title' | 'description' | 'descriptionColor'
> & {
  icon: IconSource;
  onPress: () => void;
  isDestructive?: boolean;
};

export const LinkRow = ({
  icon,
  onPress,
  isDestructive = false,
  ...rowProps
}: LinkRowProps): ReactElement => {
  const colors = useColors();

  return (
    <Touchable onPress={onPress}>
      <ListRow
        {...rowProps}
        titleColor={isDestructive ? 'error' : 'textPrimary'}
        leading={
          <IconBadge icon={icon} tone={isDestructive ? 'error' : 'accent'} />
        }
        trailing={
          <Icon
            source={ChevronRightIcon}
            color={colors.textSecondary}
            size={20}
          />
        }
      />
    </Touchable>
  );
};
