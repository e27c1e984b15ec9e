import { act, render, screen } from '@testing-library/react-native'
import { App } from '@/App'
import { createFakeServices } from '../fakes/createFakeServices'
import { LINK, loadLibrary, pasteText, saveSong } from '../support/importSteps'
import { pressControl, renderApp } from '../support/renderApp'

const ADDRESS = 'https://chords.test/song'
const PAGE = '<html><h1>Web Song</h1><pre>G    C\nFrom the web</pre></html>'

const shareItems = (services, items) =>
  act(async () => services.inbox.sendItems(items))

describe('sharing into the app', () => {
  test('a page shared before the app started is previewed', async () => {
    const services = createFakeServices()
    services.inbox.sendItems([{ kind: 'html', html: PAGE }])
    await render(<App services={services} />)
    expect(await screen.findByText('Web Song')).toBeOnTheScreen()
  })

  test('an address alone is fetched', async () => {
    const services = await renderApp()
    services.pageFetcher.contentByAddress[ADDRESS] = PAGE
    await shareItems(services, [
      { kind: 'text', text: `Web Song chords ${ADDRESS}` },
    ])
    await saveSong()
    expect(await loadLibrary(services)).toMatchObject([
      { source: 'web', lines: ['[G]From [C]the web'] },
    ])
  })

  test('an address shared offline is kept for another try', async () => {
    const services = await renderApp({
      services: createFakeServices({ connectionType: 'offline' }),
    })
    services.pageFetcher.contentByAddress[ADDRESS] = PAGE
    await shareItems(services, [{ kind: 'text', text: ADDRESS }])
    await screen.findByText(/paste its text or import a screenshot/)
    await act(async () => services.device.setConnectionType('wifi'))
    await pressControl('Try again')
    expect(await screen.findByText('Web Song')).toBeOnTheScreen()
  })

  test('a second share joins the review of the first', async () => {
    const services = await pasteText('[Am]Hello')
    await screen.findByRole('button', { name: 'Save' })
    await shareItems(services, [{ kind: 'html', html: PAGE }])
    expect(await screen.findByText('2 songs found')).toBeOnTheScreen()
  })

  test('a song link opens the received song', async () => {
    const services = await renderApp()
    await shareItems(services, [{ kind: 'text', text: LINK }])
    expect(await screen.findByText('Linked')).toBeOnTheScreen()
  })

  test('a song link that arrives during listening waits until it ends', async () => {
    const services = await renderApp({
      seed: { settings: { onlineLyricsConsent: false } },
    })
    await pressControl('Listen', 'tab')
    await pressControl('Start listening')
    await screen.findByRole('button', { name: 'Stop listening' })
    await shareItems(services, [{ kind: 'text', text: LINK }])
    expect(screen.queryByText('Linked')).toBeNull()
    await pressControl('Discard recording')
    await pressControl('Discard')
    expect(await screen.findByText('Linked')).toBeOnTheScreen()
  })
})
