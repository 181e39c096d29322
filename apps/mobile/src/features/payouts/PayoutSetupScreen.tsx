import type { PayoutAccount } from '@eightcount/contracts/instructors';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { FormSkeleton } from '../../components/FormSkeleton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useInstructorAccount } from '../../data/instructorAccount';
import { useExitForm } from '../../navigation/formExit';
import { AppBar } from '../../ui/AppBar';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PageHeading } from '../../ui/Headings';
import { Icon } from '../../ui/Icon';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { SecondaryText, Text } from '../../ui/Text';
import { PayoutSetupForm } from './PayoutSetupForm';
import { PayoutSetupTerms } from './PayoutSetupTerms';

function LinkedAccount({ account, onReplace }: { account: PayoutAccount; onReplace: () => void }): ReactNode {
  const refreshControl = useRefreshControl(useInstructorAccount().refetch);
  return (
    <>
      <OfflineBanner />
      <ScreenBody
        refreshControl={refreshControl}
        footer={
          <BottomBar>
            <Button label="Replace account" variant="outlined" onPress={onReplace} />
          </BottomBar>
        }
      >
        <PageHeading title="Your payout account">This is where your earnings go.</PageHeading>
        <Card>
          <Column gap={20}>
            <Row justify="space-between">
              <Icon icon={Landmark} />
              <Tag tone="success" icon={Check} label="Linked" />
            </Row>
            <Column gap={2}>
              <Text variant="title">Ending in {account.accountReferenceSuffix}</Text>
              <SecondaryText>{account.holderName}</SecondaryText>
            </Column>
          </Column>
        </Card>
        <PayoutSetupTerms />
      </ScreenBody>
    </>
  );
}

export function PayoutSetupScreen(): ReactNode {
  const exitForm = useExitForm();
  const accountQuery = useInstructorAccount();
  const [isReplacing, setIsReplacing] = useState(false);
  return (
    <Screen header={<AppBar />}>
      <QueryView query={accountQuery} skeleton={<FormSkeleton fieldCount={2} />}>
        {({ payoutAccount }) =>
          payoutAccount && !isReplacing ? (
            <LinkedAccount account={payoutAccount} onReplace={() => setIsReplacing(true)} />
          ) : (
            <PayoutSetupForm
              isReplacing={isReplacing}
              onSaved={() => (isReplacing ? setIsReplacing(false) : exitForm())}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
