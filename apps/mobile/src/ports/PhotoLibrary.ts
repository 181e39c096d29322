// SCAFFOLD
export type PhotoLibrary = object;
