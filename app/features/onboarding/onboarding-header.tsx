import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { createThemedStyles, IconButton, MIN_TOUCH_SIZE, radii, spacing } from '../../ui';
import { AccountMenu } from './account-menu';
import { ONBOARDING_STEPS, type StepProps } from './onboarding-draft';

export function OnboardingHeader({ draft, updateDraft }: StepProps): ReactNode {
  const styles = useStyles();
  const stepIndex = ONBOARDING_STEPS.indexOf(draft.step);
  const previousStep = ONBOARDING_STEPS[stepIndex - 1];

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !previousStep) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        updateDraft({ step: previousStep });
        return true;
      });
      return () => subscription.remove();
    }, [previousStep, updateDraft]),
  );

  return (
    <View style={styles.header}>
      <View style={styles.backSlot}>
        {previousStep && (
          <IconButton
            icon="chevron-back"
            label="Back"
            onPress={() => updateDraft({ step: previousStep })}
          />
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${ONBOARDING_STEPS.length}`}
        style={styles.progress}
      >
        {ONBOARDING_STEPS.map((step, index) => (
          <View key={step} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
      <AccountMenu />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  backSlot: { width: MIN_TOUCH_SIZE },
  progress: { flex: 1, flexDirection: 'row', gap: spacing.xs, padding: spacing.md },
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.fill },
  reached: { backgroundColor: colors.accent },
}));
