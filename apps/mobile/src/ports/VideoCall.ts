// SCAFFOLD
export type VideoCall = object;
