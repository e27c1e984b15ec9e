import { useEffect } from 'react'

/** An image file is its text: each row stands for one code in the picture. */
function createFakeCodeScanner(fileSystem) {
  let cameraProps = null
  const codeScanner = {
    isPermissionGranted: true,
    requestCameraPermission: async () => codeScanner.isPermissionGranted,
    hasCameraPermission: async () => codeScanner.isPermissionGranted,
    Camera(props) {
      useEffect(() => {
        cameraProps = props
        return () => {
          cameraProps = null
        }
      })
      return null
    },
    async scanImage(path) {
      const text = Buffer.from(await fileSystem.readBytes(path)).toString()
      return text.split('\n').filter(Boolean)
    },
    isCameraActive: () => Boolean(cameraProps?.isActive),
    showCode: (text) => cameraProps.onCodeScanned(text),
    failCamera: () => cameraProps.onError(),
  }
  return codeScanner
}

/** Writes the HTML itself as the file, so that a test can read it. */
function createFakePdfPrinter(fileSystem) {
  const pdfPrinter = {
    error: null,
    lastPaper: null,
    async print(html, paper, outputPath) {
      if (pdfPrinter.error) throw pdfPrinter.error
      pdfPrinter.lastPaper = paper
      await fileSystem.writeText(outputPath, html)
    },
  }
  return pdfPrinter
}

function createFakeShareDialog(fileSystem) {
  const shareDialog = {
    error: null,
    sharedLinks: [],
    sharedFiles: [],
    async shareLink(link) {
      if (shareDialog.error) throw shareDialog.error
      shareDialog.sharedLinks.push(link)
    },
    async shareFiles(paths, mimeType) {
      if (shareDialog.error) throw shareDialog.error
      for (const path of paths) {
        const text = Buffer.from(await fileSystem.readBytes(path)).toString()
        shareDialog.sharedFiles.push({
          name: path.split('/').at(-1),
          mimeType,
          text,
        })
      }
    },
  }
  return shareDialog
}

export function createFakeSharingServices({ fileSystem }) {
  return {
    codeScanner: createFakeCodeScanner(fileSystem),
    pdfPrinter: createFakePdfPrinter(fileSystem),
    shareDialog: createFakeShareDialog(fileSystem),
    viewRasterizer: {
      writePng: (_view, outputPath) => fileSystem.writeText(outputPath, 'PNG'),
    },
  }
}
