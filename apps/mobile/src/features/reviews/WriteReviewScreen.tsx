import type { Booking } from '@eightcount/contracts/bookings';
import { reviewInputSchema } from '@eightcount/contracts/reviews';
import { getFirstName } from '@eightcount/domain/names';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { DiscardGuard } from '../../components/DiscardGuard';
import { QueryView } from '../../components/QueryView';
import { SubmitBar } from '../../components/SubmitBar';
import { useBooking } from '../../data/bookings';
import { useCreateReview } from '../../data/reviews';
import { useExitForm } from '../../navigation/formExit';
import type { ScreenProps } from '../../navigation/params';
import { usePorts } from '../../ports/Ports';
import { AppBar } from '../../ui/AppBar';
import { FormTextField } from '../../ui/FormTextField';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { RADII } from '../../ui/theme/metrics';
import { useFormSubmit } from '../../ui/useSubmit';
import { RatingInput } from './RatingInput';
import { ReviewHeading } from './ReviewHeading';

function ReviewForm({ booking }: { booking: Booking }): ReactNode {
  const exitForm = useExitForm();
  const { haptics } = usePorts();
  const createReview = useCreateReview(booking.id);
  const form = useForm({ resolver: zodResolver(reviewInputSchema), defaultValues: { stars: 0, text: '' } });
  const submission = useFormSubmit(form, async (values) => {
    await createReview.mutateAsync(values);
    haptics.trigger('notificationSuccess');
    exitForm();
  });

  return (
    <ScreenBody
      footer={<SubmitBar label="Post review" offlineAction="post your review" submission={submission} />}
    >
      <ReviewHeading booking={booking} />
      <Controller
        control={form.control}
        name="stars"
        render={({ field, fieldState }) => (
          <RatingInput value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={form.control}
        name="text"
        label="Tell other dancers"
        helper={`Shown on ${getFirstName(booking.instructor.displayName)}’s page with your name.`}
        isOptional
        multiline
      />
      <DiscardGuard hasChanges={form.formState.isDirty} isSaving={submission.isPending} />
    </ScreenBody>
  );
}

function ReviewFormSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap={28} align="center">
        <SkeletonBlock width={240} height={160} borderRadius={RADII.large} />
        <SkeletonBlock width="80%" height={30} />
        <SkeletonBlock width="60%" height={42} />
      </Column>
    </Skeleton>
  );
}

export function WriteReviewScreen({ route }: ScreenProps<'WriteReview'>): ReactNode {
  const query = useBooking(route.params.bookingId);
  return (
    <Screen header={<AppBar backIcon="close" />}>
      <QueryView query={query} skeleton={<ReviewFormSkeleton />}>
        {(booking) => <ReviewForm booking={booking} />}
      </QueryView>
    </Screen>
  );
}
