import type { Role } from '@eightcount/domain/roles';
import Footprints from 'lucide-react-native/icons/footprints';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useActiveRole, useSelectRole, useUpdateUser, useUser } from '../../data/session';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column } from '../../ui/Stack';
import { SecondaryText } from '../../ui/Text';
import { useSubmit } from '../../ui/useSubmit';

const ROLE_OPTIONS = [
  { value: 'dancer', label: 'Dancer', icon: Footprints },
  { value: 'instructor', label: 'Instructor', icon: Megaphone },
] as const;

const HINT_BY_ROLE: Record<Role, string> = {
  dancer: 'Switch to Instructor to teach your own classes.',
  instructor: 'Switch to Dancer to take a lesson yourself.',
};

/** Switches the active role, first adding it to the account if it is new. */
export function RoleSwitch(): ReactNode {
  const { roles } = useUser();
  const activeRole = useActiveRole();
  const selectRole = useSelectRole();
  const updateUser = useUpdateUser();
  const { submit, error } = useSubmit(async (role: Role) => {
    if (!roles.includes(role)) await updateUser.mutateAsync({ roles: [...roles, role] });
    selectRole(role);
  });

  return (
    <Column gap={8}>
      <SegmentedControl label="Role" options={ROLE_OPTIONS} value={activeRole} onChange={submit} />
      <SecondaryText align="center">{HINT_BY_ROLE[activeRole]}</SecondaryText>
      <ErrorNotice error={error} />
    </Column>
  );
}
