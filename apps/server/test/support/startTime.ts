/** The instant at which each test starts: Tuesday 09:00 in New York, 15:00 in Berlin. */
export const START_TIME = '2027-01-12T14:00:00Z';
