import { fireEvent, render, screen } from '@testing-library/react-native'
import { TextField } from './TextField'

test('shows typed text before its value arrives', async () => {
  await render(<TextField label="Title" value="Rive" />)
  await fireEvent.changeText(screen.getByLabelText('Title'), 'River')
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('River')
})

test('a new value replaces the typed text', async () => {
  await render(<TextField label="Title" value="Rive" />)
  await fireEvent.changeText(screen.getByLabelText('Title'), 'River')
  await screen.rerender(<TextField label="Title" value="Pasted" />)
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pasted')
})
