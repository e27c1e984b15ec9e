import { createRoot } from 'react-dom/client'
import { App } from '@/App'
import { buildSampleLibrary } from '../samples/sampleLibrary'
import { applySeed } from '../samples/seed'
import { createPreviewServices } from './services/createPreviewServices'
import { switches } from './switches'

const SETUP_APPLIED_KEY = 'preview.isSetupApplied'

// A reload is a restart of the app, and must find the device as it was left.
const setup = localStorage.getItem(SETUP_APPLIED_KEY)
  ? undefined
  : window.previewSetup
localStorage.setItem(SETUP_APPLIED_KEY, 'true')
switches.setState(setup?.switches ?? {})

const services = createPreviewServices()
window.preview = {
  services,
  setSwitches: (changes) => void switches.setState(changes),
  addSampleLibrary: () => applySeed(services, buildSampleLibrary()),
}

if (setup?.seed) await applySeed(services, setup.seed)
if (setup?.seed?.entitlement?.unlocked) await services.billing.setOwned(true)
if (location.hash) {
  services.inbox.sendItems([
    { kind: 'text', text: `earsheet://s${location.hash}` },
  ])
}

createRoot(document.getElementById('root')!).render(<App services={services} />)
