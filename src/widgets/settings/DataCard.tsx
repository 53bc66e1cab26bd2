import { useNavigation } from '@react-navigation/native';
import RotateCcwIcon from 'lucide-static/icons/rotate-ccw.svg';
import Trash2Icon from 'lucide-static/icons/trash-2.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '../../features/settings/useSetting';
import { Card } from '../../shared/ui/Card';
import { LinkRow } from '../../shared/ui/LinkRow';
import { SwitchRow } from '../controls/SwitchRow';

export const DataCard = (): ReactElement => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const [hasOptedIn, setHasOptedIn] = useSetting('crashReports');

  return (
    <Card variant="rows">
      <SwitchRow
        title={t('crashReports.title')}
        description={t('crashReports.description')}
        isOn={hasOptedIn}
        onChange={setHasOptedIn}
      />
      <LinkRow
        icon={RotateCcwIcon}
        title={t('reset.row')}
        onPress={() => navigation.navigate('ResetSettingsSheet')}
      />
      <LinkRow
        isDestructive
        icon={Trash2Icon}
        title={t('clear.row')}
        onPress={() => navigation.navigate('ClearDataSheet')}
      />
    </Card>
  );
};
