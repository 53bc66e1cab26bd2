import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '../../shared/ui/ListRow';
import { SwitchArea, type SwitchAreaProps } from './SwitchArea';
import { SwitchTrack } from './SwitchTrack';

type SwitchRowProps = Omit<ListRowProps, 'trailing'> &
  Pick<SwitchAreaProps, 'isOn' | 'onChange' | 'style'>;

export const SwitchRow = ({
  isOn,
  onChange,
  style,
  ...rowProps
}: SwitchRowProps): ReactElement => (
  <SwitchArea
    label={rowProps.title}
    hint={rowProps.description}
    isOn={isOn}
    onChange={onChange}
    style={style}
  >
    <ListRow {...rowProps} trailing={<SwitchTrack isOn={isOn} />} />
  </SwitchArea>
);
