import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsScreenVisible } from '../../features/navigation/useIsScreenVisible';
import {
  type PillAppearance,
  SETTING_RANGES,
} from '../../features/settings/pillSettings';
import { CARD_RADIUS_DP, GAP_DP } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { BrandGradient } from '../../shared/ui/BrandGradient';
import { Touchable } from '../../shared/ui/Touchable';
import { PillPreview } from '../preview/PillPreview';

const NEXT_EXAMPLES = {
  music: 'message',
  message: 'timer',
  timer: 'music',
} as const;

// Fits the lowest and tallest pill, so that a slider never moves under the finger.
const PANEL_HEIGHT_DP =
  SETTING_RANGES.offsetDp.max + SETTING_RANGES.heightDp.max + GAP_DP;
const HINT_TOP_DP = PANEL_HEIGHT_DP - 32;

type PreviewPanelProps = { appearance: PillAppearance };

export const PreviewPanel = ({
  appearance,
}: PreviewPanelProps): ReactElement => {
  const { t } = useTranslation('customise');
  const isVisible = useIsScreenVisible();
  const [example, setExample] = useState<keyof typeof NEXT_EXAMPLES>('music');
  const hasRoomForHint =
    appearance.offsetDp + appearance.heightDp < HINT_TOP_DP;

  return (
    <Touchable
      aria-label={t('preview.label')}
      onPress={() => setExample(NEXT_EXAMPLES[example])}
      style={styles.panel}
    >
      <BrandGradient isDiagonal />
      <PillPreview
        appearance={appearance}
        example={example}
        isPlaying={isVisible}
        showsCamera
      />
      {hasRoomForHint && (
        <AppText
          variant="caption"
          color="onGradient"
          isCentered
          numberOfLines={1}
          style={styles.hint}
        >
          {t('preview.hint')}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  panel: {
    height: PANEL_HEIGHT_DP,
    flexShrink: 1,
    borderRadius: CARD_RADIUS_DP,
    overflow: 'hidden',
  },
  hint: { position: 'absolute', top: HINT_TOP_DP, left: GAP_DP, right: GAP_DP },
});
