import type { FC, ReactElement } from 'react';
import type { SvgProps } from 'react-native-svg';

/** The default export of a `lucide-static/icons/*.svg` file. */
export type IconSource = FC<SvgProps>;

type IconProps = {
  source: IconSource;
  color: string;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
};

export const Icon = ({
  source: Source,
  color,
  size = 24,
  strokeWidth = 1.5,
  isFilled = false,
}: IconProps): ReactElement => (
  <Source
    width={size}
    height={size}
    color={color}
    fill={isFilled ? color : 'none'}
    strokeWidth={strokeWidth}
  />
);
