import type { ReactElement } from 'react';

import type { ItemSummary } from '../items/itemView';
import { PillText } from './PillText';

type SummaryTextProps = {
  summary: ItemSummary;
  /** The title's size. */
  fontSize: number;
  lineCount: number;
};

export const SummaryText = ({
  summary,
  fontSize,
  lineCount,
}: SummaryTextProps): ReactElement => (
  <>
    <PillText isBold fontSize={fontSize} numberOfLines={lineCount}>
      {summary.title}
    </PillText>
    {summary.body !== '' && (
      <PillText isSecondary numberOfLines={lineCount}>
        {summary.body}
      </PillText>
    )}
  </>
);
