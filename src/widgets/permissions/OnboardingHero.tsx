import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { useIsScreenVisible } from '../../features/navigation/useIsScreenVisible';
import { DEFAULT_SETTINGS } from '../../features/settings/pillSettings';
import { PillPreview } from '../preview/PillPreview';

const APPEARANCE = { ...DEFAULT_SETTINGS, offsetDp: 0, heightDp: 40 };
const PREVIEWS = [
  {
    example: 'music',
    appearance: { ...APPEARANCE, widthDp: 260, heightDp: 48 },
  },
  { example: 'message', appearance: APPEARANCE },
  { example: 'timer', appearance: APPEARANCE },
] as const;
const MAX_PREVIEW_HEIGHT_DP = 60;

/** Takes the height that the panel leaves, and shows as many example pills as fit in it. */
export const OnboardingHero = (): ReactElement => {
  const isVisible = useIsScreenVisible();
  const [previewCount, setPreviewCount] = useState(0);

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void =>
    setPreviewCount(
      Math.floor(nativeEvent.layout.height / MAX_PREVIEW_HEIGHT_DP),
    );

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.hero}>
      {PREVIEWS.slice(0, previewCount).map(preview => (
        <PillPreview
          key={preview.example}
          {...preview}
          isPlaying={isVisible}
          showsCamera={false}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { flex: 1, justifyContent: 'center' },
});
