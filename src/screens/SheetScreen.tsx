export function SheetScreen(): null {
  return null
}
