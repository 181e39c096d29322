import { CLASS_LEVEL_LABELS, CLASS_LEVELS, type DanceStyle } from '@eightcount/contracts/classes';
import type { InstructorProfile } from '@eightcount/contracts/instructors';
import { CLASS_DURATIONS_MIN } from '@eightcount/domain/classLimits';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Field } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { Link } from '../../ui/Link';
import { OptionSheet } from '../../ui/OptionSheet';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SelectField } from '../../ui/SelectField';
import { Column, EqualColumns, Row } from '../../ui/Stack';
import { SwitchRow } from '../../ui/Switch';
import { SecondaryText } from '../../ui/Text';
import type { ClassFormControl } from './classFormSchema';
import { DanceStyleSheet } from './DanceStyleSheet';
import { PriceField } from './PriceField';

interface ClassFieldsProps {
  control: ClassFormControl;
  profile: InstructorProfile;
  danceStyles: DanceStyle[];
}

const LEVEL_OPTIONS = CLASS_LEVELS.map((value) => ({ value, label: CLASS_LEVEL_LABELS[value] }));
const DURATION_OPTIONS = CLASS_DURATIONS_MIN.map((value) => ({ value, label: `${value} min` }));

export function ClassFields({ control, profile, danceStyles }: ClassFieldsProps): ReactNode {
  const navigation = useStackNavigation();
  const { field: danceStyle, fieldState: danceStyleState } = useController({ control, name: 'danceStyle' });
  const { field: level } = useController({ control, name: 'level' });
  const { field: durationMin } = useController({ control, name: 'durationMin' });
  const { field: active } = useController({ control, name: 'active' });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Name your class"
        autoComplete="off"
        returnKeyType="done"
      />
      <EqualColumns gap={10}>
        <SelectField
          label="Style"
          value={danceStyle.value?.name}
          error={danceStyleState.error?.message}
          renderSheet={(onClose) => (
            <DanceStyleSheet
              danceStyles={danceStyles}
              selectedId={danceStyle.value?.id}
              onSelect={danceStyle.onChange}
              onClose={onClose}
            />
          )}
        />
        <SelectField
          label="Level"
          value={CLASS_LEVEL_LABELS[level.value]}
          renderSheet={(onClose) => (
            <OptionSheet
              title="Level"
              options={LEVEL_OPTIONS}
              value={level.value}
              onChange={level.onChange}
              onClose={onClose}
            />
          )}
        />
      </EqualColumns>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What will dancers learn, and what do they need?"
        multiline
      />
      <Field label="Duration">
        <SegmentedControl
          label="Duration"
          options={DURATION_OPTIONS}
          value={durationMin.value}
          onChange={durationMin.onChange}
        />
      </Field>
      <PriceField control={control} currency={profile.currency} />
      {!profile.isCurrencyLocked && (
        <Row gap={12}>
          <Column flex={1}>
            <SecondaryText>Your first class fixes your currency.</SecondaryText>
          </Column>
          <Link label="Change currency" onPress={() => navigation.navigate('InstructorProfile')} />
        </Row>
      )}
      <SwitchRow
        label="Open for booking"
        detail={active.value ? 'Dancers can find this class' : 'Hidden from dancers. Booked lessons stay.'}
        value={active.value}
        onChange={active.onChange}
      />
    </>
  );
}
