import { hasWeeklySlots } from '@eightcount/domain/availabilityRules';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMyClasses } from '../data/classes';
import { useInstructorAccount } from '../data/instructorAccount';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/DividedList';
import { SectionHeading } from '../ui/Headings';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { SecondaryText, Text } from '../ui/Text';
import { RADII } from '../ui/theme/metrics';
import { useColors } from '../ui/theme/useColors';
import { Touchable } from '../ui/Touchable';
import { useOpenNewClass } from './useOpenNewClass';

interface SetupStep {
  title: string;
  detail: string;
  isDone: boolean;
  onPress: () => void;
}

/** Returns no steps until their data has loaded. */
function useSetupSteps(): SetupStep[] {
  const navigation = useStackNavigation();
  const openNewClass = useOpenNewClass();
  const { data: account } = useInstructorAccount();
  const { data: classes } = useMyClasses();
  if (!account || !classes) return [];

  const activeClasses = classes.filter((danceClass) => danceClass.active);
  const [firstActiveClass] = activeClasses;
  return [
    {
      title: 'Set up your profile',
      detail: 'Your story and styles',
      isDone: account.profile !== null,
      onPress: () => navigation.navigate('InstructorProfile'),
    },
    {
      title: classes.length > 0 && !firstActiveClass ? 'Open a class for booking' : 'Create a class',
      detail: 'Its style, level and price',
      isDone: firstActiveClass !== undefined,
      onPress: classes.length > 0 ? () => navigation.navigate('MyClasses') : openNewClass,
    },
    {
      title: 'Set your hours',
      detail: 'When dancers can book',
      isDone: activeClasses.some(hasWeeklySlots),
      onPress: () =>
        navigation.navigate('Availability', firstActiveClass && { classId: firstActiveClass.id }),
    },
    {
      title: 'Link a payout account',
      detail: 'Where your earnings go',
      isDone: account.payoutAccount !== null,
      onPress: () => navigation.navigate('PayoutSetup'),
    },
  ];
}

function SetupStepRow({
  step,
  stepNumber,
  isNext,
}: {
  step: SetupStep;
  stepNumber: number;
  isNext: boolean;
}): ReactNode {
  const colors = useColors();
  const pendingColor = isNext ? colors.primary : colors.surfaceVariant;
  return (
    <Touchable aria-label={step.isDone ? `${step.title}, done` : undefined} onPress={step.onPress}>
      <Row gap={12} style={styles.row}>
        <View
          style={[styles.marker, { backgroundColor: step.isDone ? colors.successContainer : pendingColor }]}
        >
          {step.isDone ? (
            <Icon icon={Check} size={16} color="success" />
          ) : (
            <Text variant="label" color={isNext ? 'onPrimary' : 'textPrimary'} maxFontSizeMultiplier={1.3}>
              {stepNumber}
            </Text>
          )}
        </View>
        <Column flex={1}>
          <Text
            variant={step.isDone ? 'body' : 'bodyStrong'}
            color={step.isDone ? 'textSecondary' : 'textPrimary'}
          >
            {step.title}
          </Text>
          {!step.isDone && <SecondaryText>{step.detail}</SecondaryText>}
        </Column>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

/** The steps to an instructor's first bookable class. Renders nothing once a class is bookable. */
export function SetupChecklist(): ReactNode {
  const colors = useColors();
  const steps = useSetupSteps();
  const nextStep = steps.find((step) => !step.isDone);
  if (!nextStep) return null;

  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <Card style={styles.card}>
      <SectionHeading title="Get ready to teach">
        <SecondaryText>
          {doneCount} of {steps.length}
        </SecondaryText>
      </SectionHeading>
      <Row gap={4} style={styles.progress}>
        {steps.map((step, index) => (
          <View
            key={step.title}
            style={[styles.segment, { backgroundColor: index < doneCount ? colors.primary : colors.border }]}
          />
        ))}
      </Row>
      <DividedList>
        {steps.map((step, index) => (
          <SetupStepRow key={step.title} step={step} stepNumber={index + 1} isNext={step === nextStep} />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  progress: { marginTop: 12, marginBottom: 6 },
  segment: { flex: 1, height: 4, borderRadius: RADII.full },
  row: { minHeight: 52, paddingVertical: 10 },
  marker: { width: 28, height: 28, borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
