import { isBlockSilenced } from './isBlockSilenced'

const createBlock = (amplitude) => ({
  samples: new Float32Array(10).fill(amplitude),
  sampleRate: 100,
})
const createStatus = (isSilenced) => ({ isSilenced: () => isSilenced })

test('zeros during a call are silenced', () => {
  expect(isBlockSilenced(createBlock(0), createStatus(true))).toBe(true)
})

test('zeros from a noise gate are not silenced', () => {
  expect(isBlockSilenced(createBlock(0), createStatus(false))).toBe(false)
})

test('sound is recorded, whatever the system reports', () => {
  expect(isBlockSilenced(createBlock(0.00003), createStatus(true))).toBe(false)
})
