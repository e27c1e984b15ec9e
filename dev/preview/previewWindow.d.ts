import type { Seed } from '../samples/seed'
import type { PreviewServices } from './services/createPreviewServices'
import type { Switches } from './switches'

declare global {
  interface Window {
    /** Set by a test before the page loads: the state in which the device starts. */
    previewSetup?: { seed?: Seed; switches?: Partial<Switches> }
    /** How the control panel and tests act on the running app from outside. */
    preview: {
      services: PreviewServices
      setSwitches: (changes: Partial<Switches>) => void
      addSampleLibrary: () => Promise<void>
    }
  }
}
