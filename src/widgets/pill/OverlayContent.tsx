import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { recoverFromRenderError } from '../../features/pill/pillThunks';
import { selectScene } from '../../features/pill/sceneSelectors';
import { useAppDispatch, useAppSelector } from '../../features/redux/hooks';
import { useServices } from '../../features/services/useServices';
import { Pill } from './Pill';

export const OverlayContent = (): ReactElement => {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const scene = useAppSelector(selectScene, isEqual);
  const revision = useAppSelector(state => state.device.revision);

  const handleRenderError = (error: unknown): void => {
    logger.logError('renderPill', error);
    dispatch(recoverFromRenderError());
  };

  return (
    <>
      <ErrorBoundary
        fallback={null}
        onError={handleRenderError}
        resetKeys={[scene]}
      >
        {/* The key discards fading content when the device locks. */}
        {scene.kind !== 'hidden' && <Pill key={revision} scene={scene} />}
      </ErrorBoundary>
      {/* Kotlin keeps the window hidden until this view is mounted. See DeviceState.revision. */}
      <View collapsable={false} nativeID={`device-state-${revision}`} />
    </>
  );
};
