import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_RADIUS_DP, GAP_DP } from '../../shared/theme/tokens';
import { useColors } from '../../shared/theme/useColors';
import { AppText } from '../../shared/ui/AppText';

type HelpStepsProps = { steps: string[] };

export const HelpSteps = ({ steps }: HelpStepsProps): ReactElement => {
  const colors = useColors();

  return (
    <View style={[styles.steps, { backgroundColor: colors.background }]}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="labelBold" color="accent" isTabular>
            {index + 1}
          </AppText>
          <AppText variant="label" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  steps: { gap: GAP_DP, padding: 16, borderRadius: CONTROL_RADIUS_DP },
  step: { flexDirection: 'row', gap: GAP_DP },
  text: { flex: 1 },
});
