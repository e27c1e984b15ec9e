export type ImportServices = object
