export type PlaybackServices = object
