interface PdfOptions {
  /** Marks the file as needing a password. */
  isEncrypted?: boolean
}

const ENCRYPTION = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O (${'o'.repeat(32)}) /U (${'u'.repeat(32)}) >> /ID [(a) (a)]`

/** A row that starts with "# " is set as a title. */
function writeContent(text: string): string {
  const rows = text.split('\n').map((row) => {
    const fontSize = row.startsWith('# ') ? 18 : 10
    return `/F1 ${fontSize} Tf (${row.replace(/^# /, '').replace(/[\\()]/g, '\\$&')}) '`
  })
  const content = `BT 60 760 Td 13 TL ${rows.join(' ')} ET`
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`
}

/** A minimal A4 PDF with one ASCII text a page, in Courier. */
export function writePdf(
  pageTexts: string[],
  { isEncrypted }: PdfOptions = {},
): Uint8Array {
  const pageReferences = pageTexts.map((_, index) => `${4 + 2 * index} 0 R`)
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageTexts.length} /Kids [${pageReferences.join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Courier /Encoding /WinAnsiEncoding >>',
    ...pageTexts.flatMap((text, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >> /Contents ${5 + 2 * index} 0 R >>`,
      writeContent(text),
    ]),
  ]
  let pdf = '%PDF-1.4\n'
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`
  objects.forEach((object, index) => {
    table += `${String(pdf.length).padStart(10, '0')} 00000 n \n`
    pdf += `${index + 1} 0 obj\n${object}\nendobj\n`
  })
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${isEncrypted ? ENCRYPTION : ''} >>`
  return Uint8Array.from(
    `${pdf}${table}${trailer}\nstartxref\n${pdf.length}\n%%EOF\n`,
    (character) => character.charCodeAt(0),
  )
}
