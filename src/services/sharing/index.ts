export type SharingServices = object
