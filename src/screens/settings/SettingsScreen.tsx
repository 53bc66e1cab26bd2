import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PERMISSIONS } from '../../features/permissions/permissions';
import { Card } from '../../shared/ui/Card';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { ScreenScrollView } from '../../widgets/layout/ScreenScrollView';
import { Screen } from '../../widgets/layout/Screen';
import { AboutCard } from '../../widgets/settings/AboutCard';
import { BehaviorCard } from '../../widgets/settings/BehaviorCard';
import { DataCard } from '../../widgets/settings/DataCard';
import { HelpCard } from '../../widgets/settings/HelpCard';
import { PermissionRow } from '../../widgets/settings/PermissionRow';
import { QuietHoursCard } from '../../widgets/settings/QuietHoursCard';

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation('settings');

  return (
    <Screen title={t('title')}>
      <ScreenScrollView>
        <BehaviorCard />
        <QuietHoursCard />
        <SectionTitle title={t('sections.permissions')} />
        <Card variant="rows">
          {PERMISSIONS.map(permission => (
            <PermissionRow key={permission} permission={permission} />
          ))}
        </Card>
        <SectionTitle title={t('sections.help')} />
        <HelpCard />
        <SectionTitle title={t('sections.data')} />
        <DataCard />
        <SectionTitle title={t('sections.about')} />
        <AboutCard />
      </ScreenScrollView>
    </Screen>
  );
};
