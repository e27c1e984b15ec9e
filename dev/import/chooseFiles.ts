import type { Page } from '@playwright/test'
import { join } from 'node:path'

interface FileContent {
  name: string
  mimeType: string
  buffer: Buffer
}

export function getFixturePath(fileName: string): string {
  return join(process.cwd(), 'test/fixtures/import', fileName)
}

export function createFile(
  name: string,
  content: string | Uint8Array,
): FileContent {
  return {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }
}

/** Presses a source on the preview's Import screen, and answers its file chooser. */
export async function chooseFiles(
  page: Page,
  sourceName: string,
  files: string[] | FileContent[],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: sourceName }).click()
  await (await chooser).setFiles(files)
}
