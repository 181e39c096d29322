import { roleSchema } from '@eightcount/contracts/primitives';
import { displayNameSchema } from '@eightcount/contracts/users';
import { ROLES } from '@eightcount/domain/roles';
import { formatCity } from '@eightcount/domain/timeLabels';
import { zodResolver } from '@hookform/resolvers/zod';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DISPLAY_NAME_FIELD_PROPS } from '../../components/displayNameField';
import { SubmitBar } from '../../components/SubmitBar';
import { useLocale } from '../../data/locale';
import { useSignOut, useUpdateUser } from '../../data/session';
import { AppBar } from '../../ui/AppBar';
import { FormTextField } from '../../ui/FormTextField';
import { PageHeading } from '../../ui/Headings';
import { IconLine } from '../../ui/IconLine';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Strong } from '../../ui/Text';
import { useFormSubmit } from '../../ui/useSubmit';
import { RoleOption } from './RoleOption';
import { SignUpProgress } from './SignUpProgress';

const formSchema = z.object({ role: roleSchema, displayName: displayNameSchema });

export function RoleAndNameScreen(): ReactNode {
  const { timeZone } = useLocale();
  const signOut = useSignOut();
  const updateUser = useUpdateUser();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { role: 'dancer' as const, displayName: '' },
  });
  const selectedRole = useWatch({ control: form.control, name: 'role' });
  const submission = useFormSubmit(form, ({ role, displayName }) =>
    updateUser.mutateAsync({ roles: [role], displayName, timeZone }),
  );

  return (
    <Screen
      header={
        <AppBar onBack={signOut}>
          <SignUpProgress currentStep={3} />
        </AppBar>
      }
    >
      <ScreenBody
        footer={
          <SubmitBar
            label={selectedRole === 'dancer' ? 'Start dancing' : 'Start teaching'}
            submission={submission}
          />
        }
      >
        <PageHeading title="What brings you here?">Start with one. You can switch any time.</PageHeading>
        <Column role="radiogroup" aria-label="Role" gap={12}>
          {ROLES.map((role) => (
            <RoleOption
              key={role}
              role={role}
              isSelected={role === selectedRole}
              onSelect={() => form.setValue('role', role)}
            />
          ))}
        </Column>
        <FormTextField
          {...DISPLAY_NAME_FIELD_PROPS}
          control={form.control}
          onSubmitEditing={submission.submit}
        />
        <IconLine icon={Globe}>
          Your time zone is <Strong>{formatCity(timeZone)}</Strong>
        </IconLine>
      </ScreenBody>
    </Screen>
  );
}
