import PhoneIcon from 'lucide-static/icons/phone.svg';
import PhoneOffIcon from 'lucide-static/icons/phone-off.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { answerCall, endCall } from '../../../../features/calls/callThunks';
import type { CallItem } from '../../../../features/calls/selectCallItems';
import { useAppDispatch } from '../../../../features/redux/hooks';
import { CardHeader, HEADER_ICON_SIZE_DP } from '../../card/CardHeader';
import {
  ANSWER_BUTTON_COLOR,
  END_CALL_BUTTON_COLOR,
  ON_FILL_COLOR,
} from '../../theme/pillPalette';
import { Avatar } from '../../ui/Avatar';
import { NotificationActions } from '../../ui/NotificationActions';
import { RoundButton } from '../../ui/RoundButton';
import type { CardProps } from '../itemView';
import { getCallSummary } from './callText';

export const CallCard = ({
  item,
  nowMs,
}: CardProps<CallItem>): ReactElement => {
  const { t } = useTranslation('pill');
  const dispatch = useAppDispatch();

  return (
    <>
      <CardHeader
        item={item}
        summary={getCallSummary(item, { t, nowMs })}
        icon={
          <Avatar
            name={item.name}
            imageUri={item.iconUri}
            sizeDp={HEADER_ICON_SIZE_DP}
          />
        }
      >
        {item.commands.map(command =>
          command === 'answer' ? (
            <RoundButton
              key={command}
              isFilled
              label={t('call.answer')}
              icon={PhoneIcon}
              color={ON_FILL_COLOR}
              backgroundColor={ANSWER_BUTTON_COLOR}
              onPress={() => dispatch(answerCall(item.key))}
            />
          ) : (
            <RoundButton
              key={command}
              label={t(`call.${command}`)}
              icon={PhoneOffIcon}
              color={ON_FILL_COLOR}
              backgroundColor={END_CALL_BUTTON_COLOR}
              onPress={() => dispatch(endCall(item.key, command))}
            />
          ),
        )}
      </CardHeader>
      <NotificationActions item={item} />
    </>
  );
};
