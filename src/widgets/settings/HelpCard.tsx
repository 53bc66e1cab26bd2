import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HELP_TOPICS } from '../../features/navigation/routes';
import { Card } from '../../shared/ui/Card';
import { LinkRow } from '../../shared/ui/LinkRow';
import { HELP_ICONS } from './helpIcons';

export const HelpCard = (): ReactElement => {
  const { t } = useTranslation('help');
  const navigation = useNavigation();

  return (
    <Card variant="rows">
      {HELP_TOPICS.map(topic => (
        <LinkRow
          key={topic}
          icon={HELP_ICONS[topic]}
          title={t(`${topic}.title`)}
          onPress={() => navigation.navigate('HelpSheet', { topic })}
        />
      ))}
    </Card>
  );
};
