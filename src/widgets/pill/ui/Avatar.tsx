import UserIcon from 'lucide-static/icons/user.svg';
import { memo, type ReactElement } from 'react';

import { getInitial } from '../../../shared/text/getInitial';
import { Icon } from '../../../shared/ui/Icon';
import { AVATAR_COLORS, ON_FILL_COLOR } from '../theme/pillPalette';
import { usePillTheme } from '../theme/usePillTheme';
import { Disc } from './Disc';
import { PillText } from './PillText';

type AvatarProps = { name: string; imageUri: string | null; sizeDp: number };

const getNameColor = (name: string): string | undefined => {
  const codeSum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_COLORS[codeSum % AVATAR_COLORS.length];
};

export const Avatar = memo(
  ({ name, imageUri, sizeDp }: AvatarProps): ReactElement => {
    const { palette } = usePillTheme();
    const initial = getInitial(name);
    return (
      <Disc
        sizeDp={sizeDp}
        imageUri={imageUri}
        backgroundColor={
          palette.isMonochrome ? palette.badge : getNameColor(name)
        }
      >
        {initial ? (
          <PillText
            isBold
            allowFontScaling={false}
            fontSize={Math.round(sizeDp * 0.44)}
            color={ON_FILL_COLOR}
          >
            {initial}
          </PillText>
        ) : (
          <Icon source={UserIcon} size={sizeDp * 0.6} color={ON_FILL_COLOR} />
        )}
      </Disc>
    );
  },
);
