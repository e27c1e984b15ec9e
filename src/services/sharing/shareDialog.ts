/** The system's share sheet. Each call resolves when it closes, also if cancelled. */
export interface ShareDialog {
  shareLink: (link: string, title: string) => Promise<void>
  shareFiles: (paths: string[], mimeType: string) => Promise<void>
}
