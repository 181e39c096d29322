import { getLastDate } from '@eightcount/domain/blackouts';
import type { LocalDate } from '@eightcount/domain/localDates';
import type { LocalTimeRange } from '@eightcount/domain/slots';
import type { Dependencies } from '../../dependencies.ts';

interface DeleteBlackoutsInput extends Partial<LocalTimeRange> {
  actorId: string;
  date: LocalDate;
  dayCount: number;
}

export function deleteBlackouts(
  { database, jobQueue }: Dependencies,
  { actorId, date, dayCount, ...times }: DeleteBlackoutsInput,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('blackouts')
      .where('instructorId', '=', actorId)
      .where((eb) => eb.between('date', date, getLastDate({ date, dayCount })))
      .where((eb) => eb.and(times))
      .execute();
    await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId: actorId });
  });
}
