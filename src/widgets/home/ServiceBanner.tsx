import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { findServiceFault } from '../../features/permissions/permissions';
import { useAppSelector } from '../../features/redux/hooks';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';

export const ServiceBanner = (): ReactElement | null => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const fault = useAppSelector(
    state => findServiceFault(state.status),
    shallowEqual,
  );

  if (fault === null) {
    return null;
  }
  const { permission, state } = fault;

  return (
    <Banner
      tone="error"
      title={t(`banner.${state}.title`)}
      message={t(`services.${permission}.${state}.banner`)}
    >
      <Button
        variant="destructive"
        label={t(`banner.${state}.action`)}
        onPress={() => navigation.navigate('PermissionSheet', { permission })}
      />
    </Banner>
  );
};
