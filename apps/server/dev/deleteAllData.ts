import { sql } from 'kysely';
import type { Dependencies } from '../src/dependencies.ts';

/** Removes every user and the rows that reference one. The seeded styles and the ledger remain. */
export async function deleteAllData({ database, jobQueue }: Dependencies): Promise<void> {
  await jobQueue.drain();
  // A request of the previous test may still hold locks, in another order.
  await sql`
    do $$ begin
      set local lock_timeout = '100ms';
      loop
        begin
          truncate users, challenges, password_attempts, vocabulary cascade;
          return;
        exception when lock_not_available then null;
        end;
      end loop;
    end $$
  `.execute(database);
}
