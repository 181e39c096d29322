// SCAFFOLD
export type Notifications = object;
