import { createAutocorrelation } from './autocorrelation'

it('equals the direct sum of lagged products', () => {
  const autocorrelation = createAutocorrelation(10, 5)
  for (let index = 0; index < 40; index++) autocorrelation.push(index ** 2 % 7)
  const { values } = autocorrelation
  const sumProducts = (lag: number) =>
    values
      .slice(lag)
      .reduce((sum, value, index) => sum + value * values[index], 0)
  expect(autocorrelation.getCoefficients()).toEqual(
    Array.from({ length: 10 }, (_, lag) =>
      expect.closeTo(sumProducts(lag) / sumProducts(0), 9),
    ),
  )
})
