import type { RawNotification } from '../../shared/native/NativeNotifications';
import type { TelephonyState } from '../../shared/native/NativeTelecom';
import { cleanLine } from '../../shared/text/cleanText';
import { KNOWN_PACKAGES } from '../apps/knownPackages';
import { getImageUri } from '../images/imageUri';
import {
  hasStyle,
  isOngoing,
  parseActions,
} from '../notifications/notificationFields';
import type { Call, CallCommand } from '../overlay/overlayEvents';

// Values of Notification.CallStyle.
const CALL_TYPE_UNKNOWN = 0;
const CALL_TYPE_INCOMING = 1;

const TEL_SCHEME = 'tel:';

export const isSystemCall = (raw: RawNotification): boolean =>
  raw.isFromDialer || KNOWN_PACKAGES.inCallScreens.includes(raw.packageName);

export const hasCallIntent = (
  raw: RawNotification,
  command: CallCommand,
): boolean =>
  ({
    answer: raw.hasAnswerIntent,
    decline: raw.hasDeclineIntent,
    hangUp: raw.hasHangUpIntent,
  })[command];

const hasCallStyle = (raw: RawNotification): boolean =>
  raw.callType !== CALL_TYPE_UNKNOWN || hasStyle(raw, 'CallStyle');

const hasAnyCallIntent = (raw: RawNotification): boolean =>
  raw.hasAnswerIntent || raw.hasDeclineIntent || raw.hasHangUpIntent;

/** The category alone is not enough: missed calls and recording notices use it too. */
export const isLiveCall = (raw: RawNotification): boolean => {
  if (hasCallStyle(raw)) {
    return true;
  }
  return (
    raw.category === 'call' &&
    (raw.hasFullScreenIntent ||
      raw.showChronometer ||
      hasAnyCallIntent(raw) ||
      (isOngoing(raw) && (isSystemCall(raw) || parseActions(raw).length > 0)))
  );
};

const isCallRinging = (
  raw: RawNotification,
  telephony: TelephonyState,
): boolean => {
  if (raw.callType !== CALL_TYPE_UNKNOWN) {
    return raw.callType === CALL_TYPE_INCOMING;
  }
  return (
    !raw.showChronometer &&
    !raw.hasHangUpIntent &&
    (raw.hasAnswerIntent ||
      raw.hasFullScreenIntent ||
      (isSystemCall(raw) && telephony.isRinging))
  );
};

const parseNumber = (uri: string | null | undefined): string =>
  uri?.startsWith(TEL_SCHEME)
    ? // unescape, because decodeURIComponent throws on a stray "%".
      cleanLine(unescape(uri.slice(TEL_SCHEME.length)))
    : '';

export const parseCall = (
  raw: RawNotification,
  telephony: TelephonyState,
): Call => {
  const isRinging = isCallRinging(raw, telephony);
  const fallbackRoute = isSystemCall(raw) ? 'telecom' : null;
  const getRoute = (
    command: CallCommand,
  ): Call['commandRoutes'][CallCommand] =>
    hasCallIntent(raw, command) ? 'intent' : fallbackRoute;

  return {
    key: raw.key,
    package: raw.packageName,
    appLabel: cleanLine(raw.appLabel),
    state: isRinging ? 'ringing' : 'ongoing',
    number: parseNumber(raw.callPerson?.uri),
    name: cleanLine(raw.callPerson?.name) || cleanLine(raw.title),
    text: hasCallStyle(raw) ? '' : cleanLine(raw.text),
    iconUri: getImageUri(raw.callPerson?.icon) ?? getImageUri(raw.largeIcon),
    isSystemCall: isSystemCall(raw),
    passesDoNotDisturb: raw.ranking.matchesInterruptionFilter,
    commandRoutes: {
      answer: isRinging ? getRoute('answer') : null,
      decline: isRinging ? getRoute('decline') : null,
      hangUp: isRinging ? null : getRoute('hangUp'),
    },
    actions: hasAnyCallIntent(raw) ? [] : parseActions(raw),
    connectedAt:
      raw.showChronometer && raw.eventTimeMs > 0 ? raw.eventTimeMs : null,
    postedAt: raw.postTimeMs,
  };
};
