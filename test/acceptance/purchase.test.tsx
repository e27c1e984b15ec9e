import { act, screen } from '@testing-library/react-native'
import { createFakeServices } from '../fakes/createFakeServices'
import { pressControl, renderApp, restartApp } from '../support/renderApp'

const LOCKED_TEXT = '18 of 25 free songs used'
const UNLOCKED_TEXT = 'Unlocked. Thank you for supporting Earsheet.'

async function openSettings(services = createFakeServices()) {
  await renderApp({ services, seed: { entitlement: { songsCreated: 18 } } })
  await pressControl('Settings', 'tab')
  return services
}

async function attemptPurchase(billingMode) {
  const services = await openSettings()
  await pressControl('Unlock unlimited songs')
  await screen.findByText('Unlock for €14.99')
  services.device.billingMode = billingMode
  await pressControl('Unlock for €14.99')
  return services
}

test('a purchase unlocks', async () => {
  await attemptPurchase('success')
  await pressControl('Continue')
  expect(await screen.findByText(UNLOCKED_TEXT)).toBeOnTheScreen()
})

test('a cancelled purchase changes nothing', async () => {
  await attemptPurchase('cancel')
  await pressControl('Not now')
  expect(await screen.findByText(LOCKED_TEXT)).toBeOnTheScreen()
})

test('a failed purchase says so and changes nothing', async () => {
  await attemptPurchase('error')
  await screen.findByText(/didn’t go through/)
  await pressControl('Not now')
  expect(await screen.findByText(LOCKED_TEXT)).toBeOnTheScreen()
})

test('a pending purchase unlocks once it is approved', async () => {
  const { billing } = await attemptPurchase('pending')
  await screen.findByText(/waiting for approval/)
  await act(() => billing.setOwned(true))
  expect(
    await screen.findByRole('button', { name: 'Continue' }),
  ).toBeOnTheScreen()
})

test('a refund locks again', async () => {
  const { billing } = await attemptPurchase('success')
  await pressControl('Continue')
  await act(() => billing.setOwned(false))
  expect(await screen.findByText(LOCKED_TEXT)).toBeOnTheScreen()
})

test('an unreachable store does not lock again', async () => {
  const services = await attemptPurchase('success')
  await pressControl('Continue')
  services.device.billingMode = 'error'
  await restartApp(services)
  await pressControl('Settings', 'tab')
  expect(await screen.findByText(UNLOCKED_TEXT)).toBeOnTheScreen()
})

test('Restore finds an earlier purchase', async () => {
  const services = createFakeServices()
  await services.billing.setOwned(true)
  services.device.billingMode = 'error'
  await openSettings(services)
  services.device.billingMode = 'success'
  await pressControl('Restore')
  expect(await screen.findByText(UNLOCKED_TEXT)).toBeOnTheScreen()
})

test('Restore says when there is nothing to restore', async () => {
  await openSettings()
  await pressControl('Restore')
  expect(await screen.findByText(/has no Earsheet purchase/)).toBeOnTheScreen()
})
