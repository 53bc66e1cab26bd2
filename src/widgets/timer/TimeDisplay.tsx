import type { ReactElement } from 'react';

import { AppText } from '../../shared/ui/AppText';

type TimeDisplayProps = { time: string };

/** Already larger than body text at 200%, and has to fit inside the ring, so it does not scale. */
export const TimeDisplay = ({ time }: TimeDisplayProps): ReactElement => (
  <AppText
    role="timer"
    variant="display"
    isCentered
    isTabular
    allowFontScaling={false}
  >
    {time}
  </AppText>
);
