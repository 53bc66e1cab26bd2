import ArrowUpIcon from 'lucide-static/icons/arrow-up.svg';
import XIcon from 'lucide-static/icons/x.svg';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import type { MessageItem } from '../../../../features/messages/messagesSlice';
import { selectIsReplying } from '../../../../features/pill/sceneSelectors';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../../features/redux/hooks';
import {
  blurReply,
  focusReply,
  getConversationId,
  selectDraft,
} from '../../../../features/reply/replySlice';
import {
  canSendDraft,
  editDraft,
  getReplyLength,
  MAX_REPLY_LENGTH,
  sendReply,
} from '../../../../features/reply/replyThunks';
import { CONTROL_SIZE_DP, FONTS } from '../../../../shared/theme/tokens';
import { CARD_PADDING_DP } from '../../layout/cardLayout';
import { ON_FILL_COLOR } from '../../theme/pillPalette';
import { usePillTheme } from '../../theme/usePillTheme';
import { ErrorText } from '../../ui/ErrorText';
import { RoundButton } from '../../ui/RoundButton';

type ReplyFieldProps = { message: MessageItem };

export const ReplyField = ({ message }: ReplyFieldProps): ReactElement => {
  const { t } = useTranslation('pill');
  const dispatch = useAppDispatch();
  const { palette } = usePillTheme();
  const inputRef = useRef<TextInput>(null);
  const conversationId = getConversationId(message);
  const draft = useAppSelector(state => selectDraft(state, conversationId));
  const isReplying = useAppSelector(selectIsReplying);
  const text = draft?.text ?? '';
  const length = getReplyLength(text);
  const canSend = draft !== undefined && canSendDraft(draft);

  // A field that kept its focus would not report the next tap.
  useEffect(() => {
    if (!isReplying) {
      inputRef.current?.blur();
    }
  }, [isReplying]);

  const handleSend = (): void => {
    dispatch(sendReply(message));
  };

  return (
    <View style={styles.footer}>
      <View style={styles.row}>
        <View style={[styles.field, { backgroundColor: palette.surface }]}>
          <TextInput
            ref={inputRef}
            aria-label={t('message.reply')}
            placeholder={t('message.reply')}
            placeholderTextColor={palette.secondaryText}
            cursorColor={palette.accent}
            value={text}
            autoCapitalize="sentences"
            autoComplete="off"
            enterKeyHint="send"
            submitBehavior="submit"
            onChangeText={newText => dispatch(editDraft(message, newText))}
            onFocus={() => dispatch(focusReply(conversationId))}
            onBlur={() => dispatch(blurReply())}
            onSubmitEditing={handleSend}
            style={[styles.input, { color: palette.text }]}
          />
          {isReplying && (
            <RoundButton
              label={t('message.cancel')}
              icon={XIcon}
              iconSize={18}
              color={palette.secondaryText}
              onPress={() => dispatch(blurReply())}
            />
          )}
        </View>
        <RoundButton
          label={t('message.send')}
          icon={ArrowUpIcon}
          color={ON_FILL_COLOR}
          backgroundColor={palette.badge}
          isDisabled={!canSend}
          onPress={handleSend}
        />
      </View>
      {length > MAX_REPLY_LENGTH && (
        <ErrorText>
          {t('message.tooLong', { length, maxLength: MAX_REPLY_LENGTH })}
        </ErrorText>
      )}
      {draft?.status === 'failed' && (
        <ErrorText>{t('message.sendFailed')}</ErrorText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    gap: 8,
    // The card's content ends with its full padding; the gap between rows is smaller.
    marginTop: -6,
    paddingHorizontal: CARD_PADDING_DP,
    paddingBottom: CARD_PADDING_DP,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CONTROL_SIZE_DP / 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_SIZE_DP,
    paddingHorizontal: 16,
    paddingVertical: 0,
    fontFamily: FONTS.medium,
    fontSize: 16,
  },
});
