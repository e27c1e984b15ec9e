import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { i18n } from '@/i18n'

const DAYS_PER_WEEK = 7
const DAYS_WITHOUT_YEAR = 330

/** The shortest form that is unambiguous: Today, Yesterday, Tue, 4 Jan or Jan 2024. */
export function formatSongDate(createdAt: string, now: Date): string {
  const date = new Date(createdAt)
  const ageInDays = differenceInCalendarDays(now, date)
  if (ageInDays <= 0) return i18n.t('library:row.today')
  if (ageInDays === 1) return i18n.t('library:row.yesterday')
  if (ageInDays < DAYS_PER_WEEK) return format(date, 'EEE')
  return format(date, ageInDays < DAYS_WITHOUT_YEAR ? 'd MMM' : 'MMM yyyy')
}
