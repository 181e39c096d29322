import { PLATFORM_FEE_PERCENT } from '@eightcount/domain/money';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { InfoRow } from '../../ui/InfoRow';

export function PayoutSetupTerms(): ReactNode {
  return (
    <>
      <InfoRow
        icon={HandCoins}
        title={`You keep ${100 - PLATFORM_FEE_PERCENT}% of each lesson`}
        detail="It’s ready for payout once the lesson is completed."
      />
      <InfoRow
        icon={ShieldCheck}
        title="Dancers never see these details"
        detail="Replacing them takes your password, and we tell you by e-mail."
      />
    </>
  );
}
