import prettyBytes from 'pretty-bytes'
import { useTranslation } from 'react-i18next'
import { LIMITS } from '@/domain/import/limits'
import type { Failure } from './importSession'

const LIMIT_TEXTS: Partial<Record<Failure['code'], string>> = {
  textTooLarge: prettyBytes(LIMITS.textLength.max),
  htmlTooLarge: prettyBytes(LIMITS.htmlLength.max),
  fileTooLarge: prettyBytes(LIMITS.fileSize.max),
  tooManyPages: String(LIMITS.pdfPageCount.max),
  tooManySongs: String(LIMITS.songCount.max),
}

/** Names the cause of a failure, and says what to do next. */
export function useFailureText({ code }: Failure): {
  title: string
  message: string
} {
  const { t } = useTranslation('import')
  return {
    title: t(`failures.${code}.title`),
    message: t(`failures.${code}.message`, { limit: LIMIT_TEXTS[code] }),
  }
}
