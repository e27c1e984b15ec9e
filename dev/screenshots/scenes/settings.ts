import { setSwitches } from '../../browser/openApp'
import type { Scene } from '../scene'

const setup = { seed: { entitlement: { songsCreated: 18 } } }

export const scenes: Scene[] = [
  {
    name: 'about',
    setup,
    async run(page, capture) {
      await page.getByRole('tab', { name: 'Settings' }).click()
      await capture('settings')
      await page.getByRole('button', { name: 'What leaves this phone' }).click()
      await capture('settings-privacy')
      await page.getByRole('button', { name: 'Back' }).click()
      await page.getByRole('button', { name: 'Licences and credits' }).click()
      await capture('settings-licenses')
    },
  },
  {
    name: 'unlock',
    setup,
    async run(page, capture) {
      const purchaseButton = page.getByRole('button', { name: 'Unlock for' })
      await page.getByRole('tab', { name: 'Settings' }).click()
      await page.getByRole('button', { name: 'Unlock unlimited songs' }).click()
      await purchaseButton.waitFor()
      await capture('unlock-offer')
      await page.getByRole('button', { name: 'Restore' }).click()
      await page.getByText('has no Earsheet purchase').waitFor()
      await capture('unlock-nothing-to-restore')
      await setSwitches(page, { billingResult: 'error' })
      await purchaseButton.click()
      await page.getByText('didn’t go through').waitFor()
      await capture('unlock-failed')
      await setSwitches(page, { billingResult: 'pending' })
      await purchaseButton.click()
      await page.getByText('waiting for approval').waitFor()
      await capture('unlock-pending')
      await page.evaluate(() => {
        window.preview.services.billing.purchase = () =>
          new Promise(() => undefined)
      })
      await purchaseButton.click()
      await capture('unlock-purchasing')
      await page.evaluate(() => window.preview.services.billing.setOwned(true))
      await capture('unlock-done')
      await page.getByRole('button', { name: 'Continue' }).click()
      await capture('settings-unlocked')
    },
  },
]
