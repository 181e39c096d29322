import { DAY_MS } from './durations.ts';

/** Every instructor is rated as if they also had this many reviews of `PRIOR_STARS`. */
const PRIOR_REVIEW_COUNT = 5;
const PRIOR_STARS = 4.5;

const NEW_INSTRUCTOR_PERIOD_MS = 30 * DAY_MS;
const NEW_INSTRUCTOR_BONUS_STARS = 0.3;

/** Spreads an instructor's classes through the list. */
const PENALTY_STARS_PER_EARLIER_CLASS = 0.25;
const MAX_PENALTY_STARS = 1;

const RANK_PER_STAR = 1000;
const UNAVAILABLE_RANK = 0;

export interface RankInput {
  ratingSum: number;
  ratingCount: number;
  instructorCreatedAt: Date;
  hasOpenSlot: boolean;
  /** The number of the instructor's older classes that can be booked. */
  earlierClassCount: number;
}

/** Returns the integer by which Browse sorts a class, highest first. */
export function getClassRank(input: RankInput, now: Date): number {
  if (!input.hasOpenSlot) return UNAVAILABLE_RANK;

  const weightedStars =
    (input.ratingSum + PRIOR_REVIEW_COUNT * PRIOR_STARS) / (input.ratingCount + PRIOR_REVIEW_COUNT);
  const isNewInstructor = now.getTime() - input.instructorCreatedAt.getTime() < NEW_INSTRUCTOR_PERIOD_MS;
  const bonusStars = isNewInstructor ? NEW_INSTRUCTOR_BONUS_STARS : 0;
  const penaltyStars = Math.min(input.earlierClassCount * PENALTY_STARS_PER_EARLIER_CLASS, MAX_PENALTY_STARS);
  const rank = Math.round((weightedStars + bonusStars - penaltyStars) * RANK_PER_STAR);
  return Math.max(rank, UNAVAILABLE_RANK + 1);
}
