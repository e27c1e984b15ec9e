/**
 * Usage: npm run screenshots -- [--quick] [--pixel-ratio N] [SCENE_FILE[:SCENE_NAME]...]
 * Writes screenshots/<state>.png, which shows every variant, and each variant
 * alone under screenshots/<variant>/.
 */
import { chromium, type Page } from '@playwright/test'
import { mkdir, readdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { getLaunchOptions } from '../browser/chromium'
import { openApp } from '../browser/openApp'
import startPreview from '../browser/startPreview'
import { auditControls } from './auditControls'
import { createContactSheet } from './contactSheet'
import type { Scene } from './scene'
import { ALL_VARIANTS, applyVariant, QUICK_VARIANTS } from './variants'

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots')
const SCENE_DIRECTORY = path.join(__dirname, 'scenes')

const { values: options, positionals: selectors } = parseArgs({
  options: {
    quick: { type: 'boolean' },
    'pixel-ratio': { type: 'string', default: '1' },
  },
  allowPositionals: true,
})
const variants = options.quick ? QUICK_VARIANTS : ALL_VARIANTS
const pixelRatio = Number(options['pixel-ratio'])

async function loadScenes(): Promise<Scene[]> {
  const allSelectors = (await readdir(SCENE_DIRECTORY)).map(
    (fileName) => path.parse(fileName).name,
  )
  const sceneLists = (selectors.length > 0 ? selectors : allSelectors).map(
    async (selector) => {
      const [fileName, sceneName] = selector.split(':')
      const { scenes } = (await import(
        path.join(SCENE_DIRECTORY, `${fileName}.ts`)
      )) as { scenes: Scene[] }
      return scenes.filter(({ name }) => !sceneName || name === sceneName)
    },
  )
  return (await Promise.all(sceneLists)).flat()
}

async function captureState(page: Page, stateName: string): Promise<void> {
  const pictures = []
  for (const variant of variants) {
    await applyVariant(page, variant)
    pictures.push(
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variant.name, `${stateName}.png`),
      }),
    )
  }
  await applyVariant(page, variants[0])
  await writeFile(
    path.join(OUTPUT_DIRECTORY, `${stateName}.png`),
    await createContactSheet(pictures, pixelRatio),
  )
  const findings = await auditControls(page)
  console.log(`screenshots/${stateName}.png`, findings.slice(0, 4).join('; '))
}

async function runScene(scene: Scene): Promise<void> {
  const browser = await chromium.launch(
    getLaunchOptions(await scene.createMicrophoneFile?.()),
  )
  const context = await browser.newContext({
    deviceScaleFactor: pixelRatio,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
  })
  const page = await context.newPage()
  page.on('pageerror', (error) =>
    console.error(`${scene.name}: ${error.stack}`),
  )
  try {
    await applyVariant(page, variants[0])
    await openApp(page, scene.setup)
    await scene.run(page, (stateName) => captureState(page, stateName))
  } catch (error) {
    process.exitCode = 1
    console.error(
      `Scene ${scene.name} failed at screenshots/failed/${scene.name}.png`,
      error,
    )
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, 'failed', `${scene.name}.png`),
    })
  } finally {
    await browser.close()
  }
}

async function captureScreenshots(): Promise<void> {
  const scenes = await loadScenes()
  await mkdir(OUTPUT_DIRECTORY, { recursive: true })
  const stopPreview = await startPreview()
  try {
    for (const scene of scenes) await runScene(scene)
  } finally {
    await stopPreview()
  }
}

void captureScreenshots()
