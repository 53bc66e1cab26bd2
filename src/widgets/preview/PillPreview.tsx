import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Display, selectDisplay } from '../../features/device/deviceSlice';
import { useAppSelector } from '../../features/redux/hooks';
import type { PillAppearance } from '../../features/settings/pillSettings';
import { createPillTheme, PillThemeContext } from '../pill/theme/usePillTheme';
import { createExampleItem, type ExampleName } from './exampleItems';
import { PreviewShape } from './PreviewShape';
import { SvgVisualizer } from './SvgVisualizer';

const BOTTOM_MARGIN_DP = 12;
const CAMERA_COLOR = '#1A1C33';

type PillPreviewProps = {
  appearance: PillAppearance;
  example: ExampleName;
  isPlaying: boolean;
  showsCamera: boolean;
};

/** The preview can be narrower than the display; the camera keeps its relative position. */
const resizeDisplay = (display: Display, widthDp: number): Display => {
  const { cutout } = display;
  const scale = widthDp / display.widthDp;
  return {
    ...display,
    widthDp,
    cutout: cutout && {
      ...cutout,
      leftDp: (cutout.leftDp + cutout.widthDp / 2) * scale - cutout.widthDp / 2,
    },
  };
};

/** The real collapsed pill with an example item. Its top edge stands for the top of the display. */
export const PillPreview = ({
  appearance,
  example,
  isPlaying,
  showsCamera,
}: PillPreviewProps): ReactElement => {
  const { t } = useTranslation('pill');
  const deviceDisplay = useAppSelector(selectDisplay);
  const [widthDp, setWidthDp] = useState(deviceDisplay.widthDp);
  const theme = useMemo(
    () => createPillTheme(appearance, SvgVisualizer),
    [appearance],
  );
  const display = resizeDisplay(
    showsCamera ? deviceDisplay : { ...deviceDisplay, cutout: null },
    widthDp,
  );
  const { cutout } = display;

  return (
    <View
      accessible
      role="img"
      aria-label={t('preview')}
      onLayout={({ nativeEvent }) =>
        // A screen that is not displayed can report a width of 0.
        setWidthDp(nativeEvent.layout.width || widthDp)
      }
      style={[
        styles.preview,
        {
          height: appearance.offsetDp + appearance.heightDp + BOTTOM_MARGIN_DP,
        },
      ]}
    >
      <PillThemeContext value={theme}>
        <PreviewShape
          // A new width places the pill without an animation.
          key={widthDp}
          item={createExampleItem(example, t, isPlaying)}
          display={display}
        />
      </PillThemeContext>
      {cutout && (
        <View
          style={[
            styles.camera,
            {
              left: cutout.leftDp,
              top: cutout.topDp,
              width: cutout.widthDp,
              height: cutout.heightDp,
              borderRadius: cutout.heightDp / 2,
            },
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  preview: { alignSelf: 'stretch', pointerEvents: 'none' },
  camera: { position: 'absolute', backgroundColor: CAMERA_COLOR },
});
