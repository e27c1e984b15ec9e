export type SpeechServices = object
