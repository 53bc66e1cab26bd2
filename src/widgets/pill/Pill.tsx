import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDisplay } from '../../features/device/deviceSlice';
import { selectIsReplying } from '../../features/pill/sceneSelectors';
import { useAppSelector } from '../../features/redux/hooks';
import { useServices } from '../../features/services/useServices';
import { selectSettings } from '../../features/settings/settingsSlice';
import { SecondaryCircle } from './collapsed/SecondaryCircle';
import {
  createSceneView,
  getEmptyFrame,
  type VisibleScene,
} from './createSceneView';
import { useItemTime } from './items/itemViews';
import { PillShell } from './shell/PillShell';
import { createPillTheme, PillThemeContext } from './theme/usePillTheme';

type PillProps = { scene: VisibleScene };

/** Draws scene in display coordinates, and keeps the overlay window fitted to it. */
export const Pill = ({ scene }: PillProps): ReactElement => {
  const { t } = useTranslation('pill');
  const { OverlayVisualizer } = useServices();
  const settings = useAppSelector(selectSettings);
  const display = useAppSelector(selectDisplay);
  const isReplying = useAppSelector(selectIsReplying);
  const nowMs = useItemTime('item' in scene ? scene.item : null);
  const theme = useMemo(
    () => createPillTheme(settings, OverlayVisualizer),
    [settings, OverlayVisualizer],
  );
  const { layer, secondary } = createSceneView(scene, {
    t,
    nowMs,
    theme,
    display,
    isReplying,
  });
  const hasItem = scene.kind !== 'empty' && scene.kind !== 'hubButton';

  return (
    <PillThemeContext value={theme}>
      {secondary && (
        <SecondaryCircle item={secondary.item} {...secondary.frame} />
      )}
      <PillShell
        layer={layer}
        initialFrame={getEmptyFrame(theme, display)}
        secondaryFrame={secondary?.frame ?? null}
        isTouchable={scene.kind !== 'unlock'}
        testID={hasItem ? 'pill' : undefined}
      />
    </PillThemeContext>
  );
};
