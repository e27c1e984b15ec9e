import type { PcmBlock } from '@/domain/audio/pcm'
import type { Spec as MicrophoneStatus } from '../specs/NativeMicrophoneStatusAndroid'

/**
 * Android gives the microphone to a call by delivering zeros to other apps. A
 * noise gate or a microphone that is warming up delivers zeros too, so only the
 * system can tell them apart. `status` is null on iOS.
 */
export function isBlockSilenced(
  { samples }: PcmBlock,
  status: Pick<MicrophoneStatus, 'isSilenced'> | null,
): boolean {
  return (
    status !== null &&
    samples.every((sample) => sample === 0) &&
    status.isSilenced()
  )
}
