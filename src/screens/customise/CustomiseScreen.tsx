import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '../../features/navigation/routes';
import { useCloseRoute } from '../../features/navigation/useCloseRoute';
import { useAppDispatch, useAppSelector } from '../../features/redux/hooks';
import { updateSettings } from '../../features/settings/settingsSlice';
import { useAppearanceForm } from '../../features/settings/useAppearanceForm';
import { saveChanges } from '../../features/storage/storageThunks';
import { Button } from '../../shared/ui/Button';
import { showToast } from '../../shared/ui/showToast';
import { ColorCard } from '../../widgets/customise/ColorCard';
import { GeometryCard } from '../../widgets/customise/GeometryCard';
import { PreviewPanel } from '../../widgets/customise/PreviewPanel';
import { StyleCard } from '../../widgets/customise/StyleCard';
import { ScreenScrollView } from '../../widgets/layout/ScreenScrollView';
import { Screen } from '../../widgets/layout/Screen';

export const CustomiseScreen = ({
  navigation,
}: RouteProps<'Customise'>): ReactElement => {
  const { t } = useTranslation(['customise', 'common']);
  const dispatch = useAppDispatch();
  const closeScreen = useCloseRoute();
  const isSetUp = useAppSelector(state => state.onboarding.isComplete);
  const {
    appearance,
    changes,
    colorInputs,
    isValid,
    isDirty,
    applyChanges,
    setColorInput,
  } = useAppearanceForm();

  usePreventRemove(isDirty, ({ data }) =>
    navigation.navigate('DiscardChangesSheet', { leaveAction: data.action }),
  );

  const handleSave = async (): Promise<void> => {
    dispatch(updateSettings(changes));
    // After a failed write, Screen shows the error above the unchanged form.
    if (!(await dispatch(saveChanges()))) {
      return;
    }
    if (isSetUp) {
      showToast('success', t('common:saved'));
      closeScreen();
    } else {
      navigation.navigate('AppSelection');
    }
  };

  return (
    <Screen title={t('title')}>
      <PreviewPanel appearance={appearance} />
      <ScreenScrollView>
        <GeometryCard appearance={appearance} onChange={applyChanges} />
        <StyleCard
          theme={appearance.theme}
          animSpeed={appearance.animSpeed}
          onChange={applyChanges}
        />
        <ColorCard
          field="textColor"
          input={colorInputs.textColor}
          color={appearance.textColor}
          onChange={setColorInput}
        />
        <ColorCard
          field="glowColor"
          input={colorInputs.glowColor}
          color={appearance.glowColor}
          onChange={setColorInput}
        />
      </ScreenScrollView>
      <Button label={t('save')} isDisabled={!isValid} onPress={handleSave} />
    </Screen>
  );
};
