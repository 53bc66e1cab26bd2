import type { CallItem } from '../../../../features/calls/selectCallItems';
import { joinNonEmpty } from '../../../../shared/text/cleanText';
import { formatDuration } from '../../../../shared/time/formatDuration';
import type { ItemSummary, TextContext } from '../itemView';

export const getCallStartMs = (call: CallItem): number =>
  call.connectedAt ?? call.postedAt;

export const formatCallDuration = (call: CallItem, nowMs: number): string =>
  formatDuration(nowMs - getCallStartMs(call));

export const getCallSummary = (
  call: CallItem,
  { t, nowMs }: TextContext,
): ItemSummary => ({
  title: call.name || call.number || t('call.unknownCaller'),
  body:
    call.state === 'ringing'
      ? call.text || t('call.incoming')
      : joinNonEmpty([call.text, formatCallDuration(call, nowMs)], ' · '),
  status: call.state === 'ongoing' ? t('call.ongoing') : undefined,
});
