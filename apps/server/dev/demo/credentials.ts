export const DEMO_DANCER_EMAIL = 'hanna@eightcount.test';
export const DEMO_INSTRUCTOR_EMAIL = 'lucia@eightcount.test';
export const DEMO_PASSWORD = 'five-six-seven-eight';
